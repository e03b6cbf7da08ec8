import Text from '@/components/ui/text';
import type { TypeVariant } from '@/constants/tokens';
import type { TextRun } from '@/domain/search/marks';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly runs: readonly TextRun[];
  readonly variant: TypeVariant;
  readonly maxLines?: number;
}

export default function HighlightedText({ runs, variant, maxLines }: Props) {
  const { colors } = useTheme();
  return (
    <Text variant={variant} numberOfLines={maxLines}>
      {runs.map(({ text, marked }, index) =>
        marked ? (
          <Text
            key={index}
            variant={variant}
            tone="onAccent"
            style={{ backgroundColor: colors.accent }}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
