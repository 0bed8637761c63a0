import { useMemo, type ComponentProps } from 'react'
import { splitLinks } from '../../lib/links'
import { openLink } from '../../lib/open-link'
import { Text } from './Text'

/** What a member wrote, with its addresses tappable. Links take `color` too, when one is given. */
export function LinkedText({ text, ...props }: { text: string } & ComponentProps<typeof Text>) {
  const pieces = useMemo(() => splitLinks(text), [text])
  return (
    <Text {...props}>
      {pieces.map(({ text: piece, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={props.variant}
            color={props.color ?? 'link'}
            className="underline"
            onPress={() => void openLink(url)}
          >
            {piece}
          </Text>
        ) : (
          piece
        )
      )}
    </Text>
  )
}
