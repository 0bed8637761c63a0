import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ComponentProps } from 'react'
import { showMenu } from '../../store/overlays'
import { Chip } from './Chip'

interface Props<Option> extends Omit<ComponentProps<typeof Chip>, 'onPress'> {
  options: readonly Option[]
  value: Option
  labelOf: (option: Option) => string
  onChange: (option: Option) => void
}

/** A chip that opens a menu of options. */
export function ChoiceChip<Option>({ options, value, labelOf, onChange, ...chip }: Props<Option>) {
  const choices = options.map(option => ({
    label: labelOf(option),
    icon: option === value ? CircleCheck : Circle,
    onPress: () => onChange(option),
  }))
  return <Chip hasMenu {...chip} onPress={() => showMenu(choices)} />
}
