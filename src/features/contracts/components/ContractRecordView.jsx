import { ContractRecord } from './ContractRecord';

export function ContractRecordView({ process, record }) {
  return <ContractRecord contract={record} isInScope={process.isRecordInScope} />;
}
