import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, tints } from '../../theme';
import { Caption } from '../Text';
import { Touchable } from '../Touchable';
import type { ChoiceOption } from './Choice';

interface Props<Value> {
  /** For screen readers only. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value: selectedValue,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Caption isBold isCentered color={isSelected ? 'inverse' : 'action'}>
              {option.label}
            </Caption>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.small, backgroundColor: tints.action },
  segment: {
    flexGrow: 1,
    minWidth: layout.minTarget,
    maxWidth: '100%',
    minHeight: layout.minTarget,
    paddingHorizontal: 6,
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  selected: { backgroundColor: colors.action },
});
