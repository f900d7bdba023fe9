import { useNavigation } from '@react-navigation/native';

/** Opens the run screen directly above Sessions. A Capture screen left below it would keep the camera open. */
export function useOpenTimeLapseRun(): (timeLapseId: string) => void {
  const navigation = useNavigation();
  return (timeLapseId) =>
    navigation.reset({
      index: 1,
      routes: [{ name: 'Sessions' }, { name: 'TimeLapseRun', params: { timeLapseId } }],
    });
}
