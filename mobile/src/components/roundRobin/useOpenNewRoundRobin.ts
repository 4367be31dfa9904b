import { useAppNavigation, type CourtChoice } from '../../navigation/routes';
import { useConfirmNoneRunning } from './useConfirmNoneRunning';

export function useOpenNewRoundRobin() {
  const navigation = useAppNavigation();
  const confirmNoneRunning = useConfirmNoneRunning();
  return function openNewRoundRobin(setup?: { partnerIds: string[]; court: CourtChoice }) {
    void confirmNoneRunning().then((isAllowed) => {
      if (isAllowed) navigation.navigate('NewRoundRobin', setup);
    });
  };
}
