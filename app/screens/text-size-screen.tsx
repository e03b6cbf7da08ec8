import TextSizePicker from '@/components/settings/text-size-picker';

export default function TextSizeScreen() {
  return <TextSizePicker />;
}
