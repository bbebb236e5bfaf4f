import { ThemedText } from '../ui/ThemedText';

interface Props {
  /** Text between asterisks names a control or a label, and is bold. */
  text: string;
}

export function HelpParagraph({ text }: Props) {
  return (
    <ThemedText>
      {text.split('*').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <ThemedText key={index} variant="bodyStrong">
            {part}
          </ThemedText>
        ),
      )}
    </ThemedText>
  );
}
