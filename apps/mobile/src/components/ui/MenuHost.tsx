import { dismiss, useOverlays } from '../../store/overlays'
import { Row } from './Row'
import { Sheet } from './Sheet'

const close = () => dismiss('menu')

export function MenuHost() {
  const menu = useOverlays(state => state.menu)
  if (!menu) return null
  return (
    <Sheet key={menu.key} onClose={close}>
      {menu.items.map(({ onPress, ...item }) => (
        <Row
          key={item.label}
          {...item}
          end={null}
          onPress={() => {
            close()
            onPress()
          }}
        />
      ))}
    </Sheet>
  )
}
