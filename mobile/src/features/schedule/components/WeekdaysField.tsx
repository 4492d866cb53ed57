import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { toggleItem } from '@/utils/collections';

import type { ScheduleForm } from '../scheduleForm';

/** The index is the API's weekday number. */
const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export function WeekdaysField({ form }: { form: ScheduleForm }): ReactNode {
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name: 'weekdays' });
  return (
    <Field label="Days" error={fieldState.error?.message}>
      <View style={styles.week}>
        {WEEKDAY_LABELS.map((label, weekday) => {
          const isSelected = field.value.includes(weekday);
          return (
            <Touchable
              key={label}
              role="checkbox"
              aria-checked={isSelected}
              style={[styles.day, isSelected && styles.selected]}
              onPress={() => field.onChange(toggleItem(field.value, weekday))}
            >
              <Text variant="label" color={isSelected ? 'onBrand' : 'text'} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
