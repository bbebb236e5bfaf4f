import { HelpParagraph } from '../../components/Help/HelpParagraph';
import { HELP_SECTIONS } from '../../components/Help/helpSections';
import { AccordionSection } from '../../components/ui/AccordionSection';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import type { RootScreenProps } from '../screenParams';

export function HelpScreen({ navigation }: RootScreenProps<'Help'>) {
  return (
    <ScreenLayout title="Help" onBack={navigation.goBack}>
      <ScreenScrollView>
        {HELP_SECTIONS.map(({ title, paragraphs }) => (
          <AccordionSection key={title} title={title}>
            {paragraphs.map(text => (
              <HelpParagraph key={text} text={text} />
            ))}
          </AccordionSection>
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
