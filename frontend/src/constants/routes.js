/** The name of every screen, with the params that other areas pass to it. */
export const ROUTES = {
  // Tabs
  Tabs: 'Tabs',
  Funding: 'Funding',
  Fuel: 'Fuel',
  Documents: 'Documents',
  Loads: 'Loads',
  More: 'More',

  // Sign-in
  SignIn: 'SignIn',
  CodeEntry: 'CodeEntry', // { email }

  // Onboarding
  Onboarding: 'Onboarding',
  Verification: 'Verification',
  CompanyCorrection: 'CompanyCorrection',

  // Invoices
  Invoices: 'Invoices', // { status? }
  InvoiceDetail: 'InvoiceDetail', // { invoiceId }

  // Invoice form
  InvoiceForm: 'InvoiceForm', // { invoiceId?, documentId? | readyLoad? | prefill?: { debtorId, debtorName, loadRef, amountCents }, showsErrors? }
  InvoiceChoice: 'InvoiceChoice', // { invoiceId }
  BatchSubmit: 'BatchSubmit',

  // Payouts
  Payouts: 'Payouts',
  PayoutDetail: 'PayoutDetail', // { payoutId }

  // Debtors
  CreditCheck: 'CreditCheck', // { debtorId? }

  // Documents
  TagScan: 'TagScan',
  DocumentViewer: 'DocumentViewer', // { documentId, pageNumber? }

  // Fuel
  FuelRoute: 'FuelRoute',
  FuelPlan: 'FuelPlan',

  // Fuel card
  FuelCard: 'FuelCard', // { cardId? }
  FuelCardControls: 'FuelCardControls', // { cardId }
  RequestFuelCard: 'RequestFuelCard',
  FuelTransactions: 'FuelTransactions', // { cardId? }
  FuelTransaction: 'FuelTransaction', // { transactionId }
  FuelSavings: 'FuelSavings',
  Ifta: 'Ifta',

  // Loads
  LoadDetail: 'LoadDetail', // { loadId }

  // Reports
  Reports: 'Reports',
  YearStatement: 'YearStatement',

  // Support
  Support: 'Support', // { invoiceId? }

  // Settings
  Profile: 'Profile',
  Team: 'Team',
  Company: 'Company',
  BankAccount: 'BankAccount',
  Notifications: 'Notifications',
  About: 'About',
  CloseAccount: 'CloseAccount',
};
