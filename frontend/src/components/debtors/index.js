export { DebtorField } from './DebtorField';
export { DebtorRegistration, DebtorResults } from './DebtorResults';
export { GradeBadge } from './GradeBadge';
export { NewDebtorForm } from './NewDebtorForm';
