import { Keyboard } from 'react-native';

import Icon from '@/components/ui/icon';
import Row, { type RowProps } from '@/components/ui/list/row';
import { SIZE } from '@/constants/tokens';

interface Props extends Pick<RowProps, 'label' | 'value'> {
  readonly isExpanded: boolean;
  readonly onChange: (isExpanded: boolean) => void;
}

/** A row that expands or collapses the controls that its parent renders under it. */
export default function DisclosureRow({ isExpanded, onChange, ...row }: Props) {
  function toggleExpanded() {
    Keyboard.dismiss();
    onChange(!isExpanded);
  }
  return (
    <Row
      {...row}
      aria-expanded={isExpanded}
      onPress={toggleExpanded}
      end={
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={SIZE.smallIcon}
          tone="muted"
        />
      }
    />
  );
}
