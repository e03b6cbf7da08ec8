import DateCalculator from '@/components/calculator/date-calculator';

export default function CalculatorScreen() {
  return <DateCalculator />;
}
