//! The message that carries a one-time code.

use super::codes::{CODE_LIFETIME, CodePurpose, create_code};
use crate::error::{ApiError, ApiResult};
use crate::notifications::MailText;
use crate::state::AppState;
use crate::users::Language;

/// Creates a code and sends it directly. The outbox would store it in plain text.
pub async fn send_code(state: &AppState, email: &str, purpose: CodePurpose, language: Language) -> ApiResult<()> {
    let code = create_code(state, email, purpose).await?;
    let mail = write_code_text(&code, purpose, language).into_mail(email);
    state
        .mailer
        .send_mail(&mail, None)
        .await
        .map_err(|error| ApiError::service_unavailable("mail_unavailable", "cannot send the code").with_cause(error))
}

fn write_code_text(code: &str, purpose: CodePurpose, language: Language) -> MailText {
    let minutes = CODE_LIFETIME.as_mins();
    let action = match (purpose, language) {
        (CodePurpose::SignIn, Language::En) => "sign in",
        (CodePurpose::SignIn, Language::Es) => "iniciar sesión",
        (CodePurpose::StaffSignIn, Language::En) => "sign in to the staff console",
        (CodePurpose::StaffSignIn, Language::Es) => "iniciar sesión en la consola",
        (CodePurpose::BankChange, Language::En) => "change the bank account that gets your payouts",
        (CodePurpose::BankChange, Language::Es) => "cambiar la cuenta bancaria que recibe tus pagos",
    };
    match language {
        Language::En => MailText::new(
            format!("{code} is your Milecairn code"),
            format!(
                "Enter {code} to {action}. It works once, for {minutes} minutes.\n\n\
                 Nobody at Milecairn will ever ask you for it. If you didn't request it, ignore this message."
            ),
        ),
        Language::Es => MailText::new(
            format!("{code} es tu código de Milecairn"),
            format!(
                "Escribe {code} para {action}. Sirve una vez, durante {minutes} minutos.\n\n\
                 Nadie de Milecairn te lo pedirá. Si no lo solicitaste, ignora este mensaje."
            ),
        ),
    }
}
