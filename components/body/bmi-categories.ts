import type { IconName } from '@/components/ui/icon';
import type { BmiCategory } from '@/domain/body/bmi';
import type { ColorToken } from '@/lib/theme';

interface BmiCategoryStyle {
  label: string;
  icon: IconName;
  color: ColorToken;
}

export const BMI_CATEGORY_STYLES: Record<BmiCategory, BmiCategoryStyle> = {
  under: { label: 'Underweight', icon: 'arrow-down', color: 'water' },
  normal: { label: 'Normal', icon: 'checkmark', color: 'success' },
  over: { label: 'Overweight', icon: 'arrow-up', color: 'warning' },
  obese: { label: 'Obese', icon: 'arrow-up', color: 'calories' },
};
