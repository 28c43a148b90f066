//! Sign-in, onboarding, the bank form, settings and the team.

mod bank_form;
mod closure;
mod data_model;
mod onboarding;
mod settings;
mod sign_in;
mod team;
