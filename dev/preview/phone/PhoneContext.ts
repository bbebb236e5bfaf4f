import { createContext } from 'react';
import { useRequiredContext } from '../../../src/contexts/useRequiredContext';
import type { FakePhone } from '../../fakes/fakePhone';

export const PhoneContext = createContext<FakePhone | null>(null);

export function usePhone(): FakePhone {
  return useRequiredContext(PhoneContext, 'PhoneContext');
}
