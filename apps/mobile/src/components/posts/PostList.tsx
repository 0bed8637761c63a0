import type { ComponentProps } from 'react'
import type { ShownPost } from '../../hooks/api/use-posts'
import { PagedList } from '../ui/PagedList'
import { PostBones } from './PostBones'
import { PostCard } from './PostCard'

type Props = Omit<ComponentProps<typeof PagedList<ShownPost>>, 'renderItem' | 'bones'>

export const PostList = (props: Props) => (
  <PagedList {...props} renderItem={post => <PostCard post={post} />} bones={<PostBones />} />
)
