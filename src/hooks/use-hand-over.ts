import type { UseQueryResult } from '@tanstack/react-query';

import type { ReportPhase } from '@/domain/report';
import { getRoutesAfterHandOver } from '@/navigation/return-routes';
import { endHandOver, type HandOverSession, type OwnerProof } from '@/services/hand-over/hand-over-session';
import { getSigningTerms, type SigningTerms } from '@/services/hand-over/sign-hand-over';
import { useHandOverStore } from '@/stores/hand-over-store';
import { showToast } from '@/stores/toast';

import { useSendReport } from './use-send-report';
import { useServiceQuery } from './use-service-query';
import { useServices } from './use-services';

const SIGNED_MESSAGES: Record<ReportPhase, string> = {
  checkIn: 'Check-in signed. Send the customer their copy: it backs you up in a dispute.',
  handBack: 'Hand-back signed. Send the customer their copy: it backs you up in a dispute.',
};

export function useSigningTermsQuery(session: HandOverSession): UseQueryResult<SigningTerms> {
  return useServiceQuery(['signingTerms', session], ({ database }) => getSigningTerms(database, session));
}

/** The returned function confirms a signature and offers to send the report's PDF. */
export function useOfferReport(): (reportId: string, phase: ReportPhase) => void {
  const sendReport = useSendReport();

  return function offerReport(reportId, phase) {
    showToast(SIGNED_MESSAGES[phase], [{ label: 'Send PDF', onPress: () => void sendReport({ reportId }) }]);
  };
}

/** The returned function restores the detailer's screens. It rejects, still locked, if the write fails. */
export function useEndHandOver(session: HandOverSession): (proof: OwnerProof) => Promise<void> {
  const { database } = useServices();
  const offerReport = useOfferReport();

  return async function unlockForDetailer(proof) {
    await endHandOver(database, proof);

    const { isSigned, returnRoutes } = useHandOverStore.getState();
    useHandOverStore.setState({
      session: null,
      returnRoutes: getRoutesAfterHandOver(session, isSigned, returnRoutes),
    });

    if (session.kind === 'report' && isSigned) offerReport(session.reportId, session.phase);
    else if (proof === 'recovery') showToast('You’ll choose a new PIN at the next hand-over');
  };
}
