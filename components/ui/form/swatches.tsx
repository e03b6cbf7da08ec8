import { accentOf } from '@/constants/theme';
import { ACCENTS } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

import SwatchGroup from './swatch-group';

interface Props {
  readonly label: string;
  readonly value: string;
  readonly isInDialog?: boolean;
  readonly onChange: (color: string) => void;
}

/** The eight accents, in the current scheme. */
export default function Swatches({ value, ...groupProps }: Props) {
  const { t } = useLanguage();
  const { scheme, colors } = useTheme();
  const options = ACCENTS.map((accent) => ({
    value: accent.light,
    label: t(`accents.${accent.name}`),
    color: accent[scheme],
    checkColor: colors.onAccent,
  }));
  return <SwatchGroup {...groupProps} options={options} value={accentOf(value).light} />;
}
