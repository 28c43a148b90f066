export { CompanyTable } from './CompanyTable';
export { StatusBadge } from './StatusBadge';
export { useConfirmedSignOut } from './useConfirmedSignOut';
