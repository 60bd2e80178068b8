import { slip } from '@pos/domain/documents/slip';
import { useDocuments } from '../documents';
import { useStoreName } from './useStoreName';

export function useSlip() {
  const documents = useDocuments();
  const nameOf = useStoreName();
  const slipOf = (instruction) =>
    slip(
      instruction,
      { from: nameOf(instruction.fromStoreId), to: nameOf(instruction.toStoreId) },
      documents.context(),
    );
  return { slipOf, printSlip: (instruction) => documents.print(slipOf(instruction)) };
}
