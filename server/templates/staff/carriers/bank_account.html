<section class="card">
  <div class="row spread">
    <h2>Bank account</h2>
    {% if let Some(account) = bank_account %}{{ parts::bank_account_status(account.status) }}{% endif %}
  </div>
  {% if let Some(account) = bank_account %}
    <dl class="facts">
      {{ ui::fact("Holder", account.holder_name) }}
      {{ ui::fact("Type", "{:?}{:?}"|format(account.holder_type, account.account_type)|ref|words) }}
      {% if let Some(numbers) = revealed_bank_numbers %}
        <div><dt>Routing number</dt><dd class="mono">{{ numbers.routing_number.expose_secret() }}</dd></div>
        <div><dt>Account number</dt><dd class="mono">{{ numbers.account_number.expose_secret() }}</dd></div>
      {% else %}
        <div><dt>Account number</dt><dd class="mono">••{{ account.last4 }}</dd></div>
      {% endif %}
    </dl>
    <div class="row">
      {% if account.status == BankAccountStatus::Unverified %}
        {% call(_form) ui::dialog("/staff/bank-accounts/{}/verify"|format(account.id), "Verify account", "Verify the account ending {}?"|format(account.last4), "Allow payouts", "primary") %}
          <p>Confirm with the bank, or with the owner on the company's FMCSA-registered number, that it belongs to {{ carrier.legal_name }}. Whoever changed the account could also change the phone number on this page. Held payouts then go to it.</p>
        {% endcall %}
      {% endif %}
      {% if revealed_bank_numbers.is_none() %}
        <form method="post" action="/staff/carriers/{{ carrier.id }}">
          <button class="button" name="bankAccount">{{ ui::icon("eye") }} Reveal numbers</button>
        </form>
      {% endif %}
    </div>
    <p class="muted">Each reveal is recorded in the audit log.</p>
  {% else %}
    <p class="muted">The owner has not added one yet. Payouts are held until they do and staff verify it.</p>
  {% endif %}
</section>
