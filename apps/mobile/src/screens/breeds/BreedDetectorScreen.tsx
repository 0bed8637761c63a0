import type { StaticScreenProps } from '@react-navigation/native'
import { AnswerStep } from '../../components/breeds/AnswerStep'
import { PhotoStep } from '../../components/breeds/PhotoStep'
import { useBreedDetection } from '../../hooks/use-breed-detection'
import { useCameraAccess } from '../../hooks/use-camera-access'

type Props = StaticScreenProps<{ returnTo?: 'CatEditor' } | undefined>

export function BreedDetectorScreen({ route }: Props) {
  const access = useCameraAccess()
  const detection = useBreedDetection()
  return detection.isIdle ? (
    <PhotoStep access={access} onPhoto={detection.mutate} />
  ) : (
    <AnswerStep
      uri={detection.variables}
      verdict={detection.data}
      error={detection.error}
      fillsEditor={route.params?.returnTo === 'CatEditor'}
      onNewPhoto={detection.reset}
    />
  )
}
