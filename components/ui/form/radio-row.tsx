import Icon from '@/components/ui/icon';
import Row, { type RowProps } from '@/components/ui/list/row';

interface Props extends Pick<RowProps, 'label' | 'hint'> {
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export default function RadioRow({ isSelected, ...rowProps }: Props) {
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      end={
        isSelected ? (
          <Icon name="check-circle" tone="accent" />
        ) : (
          <Icon name="circle-outline" tone="muted" />
        )
      }
    />
  );
}
