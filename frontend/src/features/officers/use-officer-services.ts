import { getOfficerServicesEndpoint, type OfficerServices } from '@packhorn/domain/officers/officer-services';
import { useEffect } from 'react';
import { create } from 'zustand';
import { reportError } from '@/platform/crash-reports';
import { callApi } from '@/platform/firebase/call-api';
import { useIsOnline } from '@/platform/network/connection';

/** Assumed until the server has answered. It refuses a request for a missing service in any case. */
const ALL_SERVICES: OfficerServices = { hasPayments: true, hasDrafter: true };

const useFetchedServices = create<OfficerServices | null>(() => null);

/** Fetched once per launch. */
export function useOfficerServices(): OfficerServices {
  const services = useFetchedServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (services || !isOnline) return;
    callApi(getOfficerServicesEndpoint, null).then(
      (result) => useFetchedServices.setState(result, true),
      reportError,
    );
  }, [services, isOnline]);
  return services ?? ALL_SERVICES;
}
