import Icon from '@/components/ui/icon';

export default function CheckboxIcon({ isChecked }: { readonly isChecked: boolean }) {
  return isChecked ? (
    <Icon name="checkbox-marked" tone="accent" />
  ) : (
    <Icon name="checkbox-blank-outline" tone="muted" />
  );
}
