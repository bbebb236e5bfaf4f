import { NotFoundState } from '../../components/ui/NotFoundState';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import type { RootScreenProps } from '../screenParams';

export function NotFoundScreen({ navigation }: RootScreenProps<'NotFound'>) {
  return (
    <ScreenLayout title="Waypost" onBack={navigation.goBack}>
      <NotFoundState subject="Page" />
    </ScreenLayout>
  );
}
