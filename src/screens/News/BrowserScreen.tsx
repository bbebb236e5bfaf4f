import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LoadingBar } from '../../components/Browser/LoadingBar';
import { FullScreenState } from '../../components/ui/FullScreenState';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { getHostName } from '../../domain/links/webUrl';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useWebPage } from '../../hooks/useWebPage';
import type { RootScreenProps } from '../screenParams';

export function BrowserScreen({
  navigation,
  route,
}: RootScreenProps<'Browser'>) {
  const { WebView } = usePlatformAdapters();
  const isOnline = useIsOnline();
  const page = useWebPage(route.params.url);
  useAndroidBack(page.canGoBack, page.goBack);
  return (
    <ScreenLayout
      title={getHostName(page.url) ?? ''}
      // The end of a host name is the part that identifies its owner.
      titleEllipsizeMode="head"
      onBack={page.canGoBack ? page.goBack : navigation.goBack}
      action={
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
      }
    >
      <LoadingBar progress={page.progress} />
      {page.hasFailed ? (
        <FullScreenState
          icon={isOnline ? 'web-remove' : 'cloud-off-outline'}
          title="Couldn't open this page"
          description={
            isOnline
              ? 'The site may be down, or it may not offer a secure connection.'
              : "You're offline. Try again when you have a connection."
          }
          action={{ label: 'Retry', onPress: page.retry }}
        />
      ) : (
        <SafeAreaView edges={['bottom']} style={styles.page}>
          <WebView {...page.webViewProps} />
        </SafeAreaView>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
