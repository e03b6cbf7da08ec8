import Row, { type RowProps } from '@/components/ui/list/row';
import { getScaledType } from '@/constants/theme';
import type { TimeOfDay } from '@/domain/calendar/local-time';
import { useIsAppLocked } from '@/hooks/lock/use-app-lock';
import { useLanguage } from '@/hooks/use-language';
import { useHandover } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

interface Props extends Pick<RowProps, 'label' | 'icon' | 'hint'> {
  /** `HH:mm`. */
  readonly value: TimeOfDay;
  readonly onChange: (value: TimeOfDay) => void;
}

export default function TimeRow({ value, onChange, ...row }: Props) {
  const { TimePicker } = useHandover();
  const isAppLocked = useIsAppLocked();
  const { format } = useLanguage();
  const { scheme, colors, textScale } = useTheme();
  return (
    <Row {...row}>
      <TimePicker
        // Remounting closes the iOS popover, which App Lock cannot cover.
        key={String(isAppLocked)}
        label={row.label}
        value={value}
        text={format.time(value)}
        uses24Hours={format.uses24Hours}
        scheme={scheme}
        accent={colors.accent}
        fontSize={getScaledType('body', textScale).fontSize}
        onChange={onChange}
      />
    </Row>
  );
}
