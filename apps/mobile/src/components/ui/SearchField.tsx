import Search from 'lucide-react-native/icons/search'
import { View, type TextInputProps } from 'react-native'
import { Icon } from './Icon'
import { Input } from './Input'

export const SearchField = ({ label, ...input }: { label: string } & TextInputProps) => (
  <View className="justify-center">
    <Input
      {...input}
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      className="min-h-12 rounded-control border border-outline bg-card pl-10 pr-3 focus:border-link"
    />
    <View className="pointer-events-none absolute left-3">
      <Icon of={Search} color="muted" />
    </View>
  </View>
)
