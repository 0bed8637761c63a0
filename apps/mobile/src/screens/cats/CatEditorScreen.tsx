import type { StaticScreenProps } from '@react-navigation/native'
import type { Breed } from '@whiskerhood/shared'
import { AbsentCat } from '../../components/cats/AbsentCat'
import { CatForm } from '../../components/cats/CatForm'
import { useCat } from '../../hooks/use-cats'

type Props = StaticScreenProps<{ id?: string; detectedBreed?: Breed } | undefined>

export function CatEditorScreen({ route }: Props) {
  const { id, detectedBreed } = route.params ?? {}
  const cat = useCat(id)
  return id && !cat ? <AbsentCat /> : <CatForm cat={cat} detectedBreed={detectedBreed} />
}
