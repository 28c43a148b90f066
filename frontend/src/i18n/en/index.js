import auth from './auth.json';
import common from './common.json';
import dates from './dates.json';
import debtors from './debtors.json';
import documents from './documents.json';
import fuel from './fuel.json';
import fuelCard from './fuelCard.json';
import funding from './funding.json';
import invoiceForm from './invoiceForm.json';
import invoices from './invoices.json';
import loads from './loads.json';
import onboarding from './onboarding.json';
import payouts from './payouts.json';
import reports from './reports.json';
import settings from './settings.json';
import support from './support.json';

export const en = {
  common,
  dates,
  auth,
  onboarding,
  funding,
  invoices,
  invoiceForm,
  debtors,
  documents,
  fuel,
  fuelCard,
  loads,
  payouts,
  reports,
  support,
  settings,
};
