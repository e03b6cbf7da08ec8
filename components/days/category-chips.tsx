import Chip from '@/components/ui/form/chip';
import { accentOf } from '@/constants/theme';
import { useCategories } from '@/hooks/days/use-categories';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly selectedId: string | null;
  readonly onSelect: (id: string) => void;
}

/** One radio chip per category, for a parent radio group. */
export default function CategoryChips({ selectedId, onSelect }: Props) {
  const { scheme } = useTheme();
  const categories = useCategories();
  return categories.data?.map(({ id, name, color }) => (
    <Chip
      key={id}
      role="radio"
      label={name}
      color={accentOf(color)[scheme]}
      selected={id === selectedId}
      onPress={() => onSelect(id)}
    />
  ));
}
