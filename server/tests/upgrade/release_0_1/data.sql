-- Written by version 0.1.0 (migrations up to 0013) and dumped with `pg_dump --data-only --column-inserts`.
-- Never edit or regenerate it: it stands for the databases of that release. Triggers fill carrier_balances.

-- The release's checksums, so that an edit to one of its migrations fails the upgrade.
DELETE FROM _sqlx_migrations;
INSERT INTO _sqlx_migrations (version, description, installed_on, success, checksum, execution_time) VALUES
  (1, 'core', '2027-01-10 23:24:22.703511+00', true, '\xba744a040494bfc5fe57e5cb1e5e7fb26c95694d49d4920b9e6e7f6f00aef38b3966a270cb324fac2005beb3c0402297', 207592790),
  (2, 'debtors', '2027-01-10 23:24:22.921304+00', true, '\x47dbfd807a3014273155169ef96c7645cb96f7879ee7aed11cebb349a99119b65aae2b46e379cca976a275de08561b56', 111815605),
  (3, 'documents', '2027-01-10 23:24:23.04782+00', true, '\xd03fed94f842719fa35587cf470fc6df58f623c2628b050be2297e5018d7b68e47a8ca6bcf1b7cb5cf2eca0ce490a3c8', 34085932),
  (4, 'invoices', '2027-01-10 23:24:23.084168+00', true, '\x53ff59628610c10072cedbd42d8b808bd747b83f4bec6cdd572479ef979cba8e6c7e044835c464e59e17f1e1a9e9ccbf', 107489758),
  (5, 'ledger and payouts', '2027-01-10 23:24:23.201336+00', true, '\xe52ac178a420ede0a373d001c7619fa3b795d6fac481c61972015e64cfc9ad34a1d77ada697bea6348cef8585ad76fee', 364475811),
  (6, 'staff', '2027-01-10 23:24:23.577555+00', true, '\x60e741c1112fbbb2992a0814574d596fbf11c9b1ace2a070ef34e1a0238073c01b28cfde08344b2ba8392ee4a44a4313', 93564122),
  (7, 'imports', '2027-01-10 23:24:23.67473+00', true, '\x66d4e9d624a6e83e375f0061d00023719857a5e0b216dfdf38e2e855ad11fe7d6c2ced345432ff9e493274a5fdad844f', 13544763),
  (8, 'support', '2027-01-10 23:24:23.697932+00', true, '\xc09f7035ad66b3cf5fcf7591bbef5aec08a09ee7634ab3733fc2eddd029b04b6dfb6318dd445f3bf2ce137f9613482ac', 77697523),
  (9, 'fuel stations', '2027-01-10 23:24:23.776641+00', true, '\x38aff5330fbcae5b6460e97760bb87e1cb1d81787120c4c608c37779f068bd1f8d76323d01d1fc1f1108a2a8fcc5efed', 26691861),
  (10, 'fuel cards', '2027-01-10 23:24:23.807001+00', true, '\x3bc43fa6b897553c793ec7ae05f0b00dcd3a5fd587eaa5251457cfefb0b22392ff9563390c19d3ee4b6533135c0703d4', 127870677),
  (11, 'loads', '2027-01-10 23:24:23.938378+00', true, '\xbf75dbf13cf507ca68a7e420634e54578295cc0026779096afdf834731b76157711b917056779c920cd26d56b1621458', 18817202),
  (12, 'team', '2027-01-10 23:24:23.96255+00', true, '\x94d6aae91a0359efdf59a8231fbfb3ce68dbac44bd688638d60f243c8db0588d37df9b6943498440ffc245ce27b812c1', 27054220),
  (13, 'reports', '2027-01-10 23:24:23.994616+00', true, '\x5e583bccf130bad24c6f94406c74eaf50908cb204fc96e71ee809732798b92423849c6b653599242c46f63d3a7cd2b1a', 38146051);
INSERT INTO ach_files (id, status, created_on, file_id_modifier, effective_date, entry_count, total_cents, encrypted_content, created_at, closed_at, void_reason) VALUES
  ('01a301ea-ee08-75c4-87ac-3d939cda35c9', 'settled', '2027-01-12', 'A', '2027-01-12', 4, 618139, '\x9faddb36cabc051c08d6553abea9355e2418c5b1639e08752bd629579f60e2aec54204acd26279457f974a7e0b6597546a587e8159b293ea1dd957cdff8d19ee683b993b4c26a3a0c8345837b3504e5b66bdd56ba7a2488cd824ed7268c87b9784095c278a33ae6280875d9c97cb7d667d86cbf4ed598b66b6fa9b70cec13edb625dfc51b6924ba24c47433601de9f09dc201fd0e21ddb033a15d1bd1a058c6a7ffe38e8ace2a9f4e4de2a7a8ad2b949f54cf9b4a6cbbce6da29fa844e624907d50088030ca54d2c6d23bc516024d42245c8d57198a6852752074334f8f3dedf811a76a1e702f8fdc9c28e39227e6887ccd9d60f4468079e954d43a140bbf8ce06fc1f4ca7cb9f22e6756c3c492ba65db849b16b8330dcccbc3b93f4047f2d3fb98e6f39a3cb0d53f68a71d6e42189e39da67aca7b6c8c9ffd8e5dc0ad0b4fad3bc36c8c6c6d085f3be943beb0f0505bf4bb7a92b080aa2e401428905f77f2f30352e8377346096a1f43638e16166d4f247b3526c5ef8fe42c67aaa3eac673fb9c36e1b7c675ab112cf717dc4b36cf37bea2aba274d30dcdb073764306c553ca5debb93d1cffe34aca48333e71bebca6c97c4aeea655c9bd87b6b518c97405fd610526e206f730ac2a895040708b49ec51f9c5e3079a211507f18c2f39a10d8c48999eec9cc926f2d301479bb3d8cd529ed05262386db422db3f2b62b938da38a06f88f0dfee5b1d4a32fc34bf6e5e2ecc78f80f8601b801229d942c924d16bc1cc0d5455f03ed402f628ca3e7f15787428076c0d3423224affc255b6a3c1a4db3f0a17db3ae244726fc5a520de94d900b0ae739a7ef8892ee2a01339171f2379d8b979cac10c25fa4a3d1c64e451e7b5d83fc27f7af31ac387c295e095446b7e27670efb758163b93258d8ba24425e07d8133a54ea80f2379b42168e646e11da1b8d49cf103382d5063f6a4b552bb0d6a107c0449dc383813571e52cda42826b7be033b0a051bc542b0e546d1422ca0d33a948221f4ec22592dee99d01eb6abb5c4e64d4f01ba5d00e2c9d83d5f167b49b743b7b35ae1f0d70085251af92b8587c5980e1dd0352c8892dba0d52a61eb67bd8bb961e20244004ebe4067984d5a5373d05d6e7c537d95295ff64a19d40c59ab342d80a085b1294c21304ed9b5afb47129b191567cbf880424069e739c8c8b0e6d121e70ccc7b8514fe2f03fb528051694a709b4a8008fdafc078cbdb0714e0d559d9e6a6bd1f60e465f55979ffbc30002c1d3b167b5c2e2f845ad0e530e47251cbb420960317a5f079a4d5547cd009dbfbd390dca6ecc726ac6fb530b3ebb351f0f7245bfcfc43f6c2ff6a6b9b305cc2f473efc8c8c2ec9ea0d05cab5e6116faa76c3437c5d5682d8a1', '2027-01-12 16:04:00+00', '2027-01-12 16:04:00+00', NULL);
INSERT INTO carriers (id, legal_name, mc_number, dot_number, ein_encrypted, ein_last4, address_line, phone, time_zone, status, advance_rate_bps, fee_rate_bps, created_at, closure_requested_at, closed_at) VALUES
  ('01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'Calloway Transport LLC', '9581683', '95672082', '\x32e125f133a6e016e7a4a2240a440510d25c79ec345887401da9b7953c090ec8e9a18b3e91', '6203', '2210 Quarry Road, Gretna, NE 68028', '(402) 555-0142', 'America/Chicago', 'verified', 9000, 250, '2027-01-12 16:00:00+00', NULL, NULL);
INSERT INTO bank_accounts (id, carrier_id, holder_name, holder_type, account_type, routing_number_encrypted, account_number_encrypted, last4, status, created_at, replaced_at) VALUES
  ('01a301ea-d7f5-7331-9fc1-6ce390303541', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'Calloway Transport LLC', 'business', 'checking', '\x43da5145b35be2290dd929d93cf154e68e16e2fbe5cd5b8512ee60b32fccdd4c2a9f11d563', '\x39702847cfe8530ddda3e11eb15bad1a0b734ae1e68927af5b74fb15edd6da4e215677439004648a', '4417', 'verified', '2027-01-12 16:00:00+00', NULL);
INSERT INTO debtors (id, name, normalized_name, distinctive_name, mc_number, dot_number, city, state, approved, file_grade, file_days_to_pay, paid_invoice_count, paid_days_to_pay, credit_grade, avg_days_to_pay, grade_basis, checked_at, billing_email, billing_address, billing_verified_at, private_carrier_id, merged_into_id, created_at) VALUES
  ('01a301ea-db31-77d4-8dec-813ce1cd67fc', 'Alderbrook Logistics', 'alderbrook logistics', 'alderbrook', '27542492', '76842788', 'Tulsa', 'OK', true, 'B', 32, 2, 0, 'B', 32, 'credit_file', '2027-01-12 16:07:00+00', 'billing@alderbrook.example', '400 Commerce Drive, Tulsa, OK', '2027-01-12 16:00:00+00', NULL, NULL, '2027-01-12 16:00:00+00');
INSERT INTO debtor_payments (id, debtor_id, method, reference, received_on, amount_cents, unapplied_cents, created_at, reversed_at, reversal_reason) VALUES
  ('01a301ea-eedb-74a9-a6eb-bee998a9dc92', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'check', '199969512', '2027-01-12', 202500, 0, '2027-01-12 16:04:00+00', NULL, NULL),
  ('01a301ea-ef68-7307-8a73-f61cb28f3438', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'check', '717280690', '2027-01-12', 200000, 0, '2027-01-12 16:04:00+00', '2027-01-12 16:04:00+00', 'Insufficient funds'),
  ('01a301ea-efba-75a5-98fd-fe5e0108a42d', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'check', '271514322', '2027-01-12', 160000, 0, '2027-01-12 16:04:00+00', NULL, NULL),
  ('01a301ea-f00e-76d4-9229-bfb10725ef83', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'check', 'LATE-1', '2027-01-12', 200000, 200000, '2027-01-12 16:04:00+00', NULL, NULL);
INSERT INTO users (id, email, name, role, carrier_id, language, muted_notifications, created_at, deleted_at) VALUES
  ('01a301ea-d789-77f2-b93b-d807148beb3e', 'owner-69b682d54592@carrier.example', 'Robin Calloway', 'owner', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'en', '{}', '2027-01-12 16:00:00+00', NULL),
  ('01a301ea-db6f-72ce-9cb8-79d6bd2201ce', 'driver-0a60a1ec4e69@carrier.example', 'Sam Ortega', 'driver', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'en', '{}', '2027-01-12 16:00:00+00', NULL);
INSERT INTO documents (id, carrier_id, uploaded_by, type, load_ref, storage_key, media_type, file_count, page_count, byte_count, content_hash, suggested_debtor_name, suggested_debtor_id, suggested_load_ref, suggested_amount_cents, suggested_charges, suggested_origin, suggested_destination, created_at) VALUES
  ('01a301ea-e5a3-7209-87dc-1cf853f21927', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'rate_confirmation', 'LD-1', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-e5c5-77d7-93cb-387dd65eb74d', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:01:00+00'),
  ('01a301ea-e66f-77a2-96b5-7844c7967205', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'bol', 'LD-1', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-e672-747e-9b83-93912017303e', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:01:00+00'),
  ('01a301ea-e932-7632-928e-d841c28e9b9a', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'rate_confirmation', 'LD-2', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-e934-7275-a656-ca193658d64f', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:02:00+00'),
  ('01a301ea-ea21-77f2-a182-ea7fb53ff074', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'bol', 'LD-2', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-ea23-7260-8c88-cc0450d4e800', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:02:00+00'),
  ('01a301ea-ecd7-72ae-90f2-b220adda2b30', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'rate_confirmation', 'LD-3', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-ecda-72e3-a126-476c31daf6fc', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:03:00+00'),
  ('01a301ea-ece5-7775-b84e-9d3ea4fdd127', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'bol', 'LD-3', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-ece7-7614-ad99-0b7db76c1087', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:03:00+00'),
  ('01a301ea-ed65-72d1-bae4-ef18f5d71858', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'rate_confirmation', 'LD-4', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-ed6c-7769-8a34-922d6fe4910b', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:04:00+00'),
  ('01a301ea-ed7b-71aa-9ee2-93e2de9947b0', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'bol', 'LD-4', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-ed7d-70cb-ac3c-278e022baace', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:04:00+00'),
  ('01a301ea-f2ca-75c0-b5f4-013ccfa21cc7', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'rate_confirmation', 'LD-5', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-f2cc-70c3-9a9e-97a31b843046', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:05:00+00'),
  ('01a301ea-f2e9-7204-8878-7e7ecb4d931e', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'bol', 'LD-5', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-f2ed-7209-b709-a74d60c6b930', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:05:00+00'),
  ('01a301ea-f378-717c-98f4-7e61e96603cd', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'rate_confirmation', 'LD-6', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-f37a-706e-bca9-44d43c449920', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:06:00+00'),
  ('01a301ea-f391-736f-b8e1-6f262d1f8866', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'bol', 'LD-6', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-f393-7330-a060-8e8d911edd7c', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:06:00+00'),
  ('01a301ea-f401-7189-879f-b4ffeb3b8ed8', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'rate_confirmation', 'LD-7', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-f403-76c9-86f6-f73463bbffa5', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:07:00+00'),
  ('01a301ea-f411-721c-9283-80bbaa8531cc', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', 'bol', 'LD-7', 'documents/01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5/01a301ea-f413-76b3-a664-bb4b97e04d48', 'image/jpeg', 1, 1, 282, '\x763ab9b846880ccd420e55d0c5ad9861ad026281d03c4054c7feeadbc163eaf4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:07:00+00');
INSERT INTO invoices (id, carrier_id, status, version, created_at, debtor_id, number, is_number_reserved, load_ref, invoice_date, amount_cents, charges, submitted_at, advance_rate_bps, fee_rate_bps, advance_cents, fee_cents, reserve_cents, pays_fuel_balance, rejected_at, reject_reason, reject_note, reject_document_id, remit_to_confirmed_at, approved_at, funded_at, packet_mailed_at, debtor_paid_on, shortfall_cents, packet_shared_at, marked_sent_at, marked_paid_at) VALUES
  ('01a301ea-e82b-757b-bcd8-64cfaf93fd88', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'paid_by_debtor', 1, '2027-01-12 16:01:00+00', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'INV-1', true, 'LD-1', '2027-01-12', 200000, '[]', '2027-01-12 16:01:00+00', 9000, 250, 180000, 5000, 20000, true, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:01:00+00', '2027-01-12 16:04:00+00', '2027-01-12 16:04:00+00', '2027-01-12', 0, NULL, NULL, NULL),
  ('01a301ea-ec72-7707-9e43-801debcf3d06', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'paid_by_debtor', 1, '2027-01-12 16:02:00+00', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'INV-2', true, 'LD-2', '2027-01-12', 200000, '[]', '2027-01-12 16:02:00+00', 9000, 250, 180000, 5000, 20000, false, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:02:00+00', '2027-01-12 16:04:00+00', '2027-01-12 16:04:00+00', '2027-01-12', 40000, NULL, NULL, NULL),
  ('01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'paid_by_debtor', 1, '2027-01-12 16:03:00+00', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'INV-3', true, 'LD-3', '2027-01-12', 200000, '[]', '2027-01-12 16:03:00+00', 9000, 250, 180000, 5000, 20000, false, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:03:00+00', '2027-01-12 16:04:00+00', '2027-01-12 16:04:00+00', '2027-01-12', 200000, NULL, NULL, NULL),
  ('01a301ea-ed95-72cb-8f48-262a5038e9a8', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'approved', 1, '2027-01-12 16:04:00+00', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'INV-4', true, 'LD-4', '2027-01-12', 185050, '[]', '2027-01-12 16:04:00+00', 9000, 250, 166545, 4626, 18505, false, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:04:00+00', NULL, '2027-01-12 16:04:00+00', NULL, 0, NULL, NULL, NULL),
  ('01a301ea-f301-7232-a2cc-fda3d41834a7', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'approved', 1, '2027-01-12 16:05:00+00', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'INV-5', true, 'LD-5', '2027-01-12', 150000, '[]', '2027-01-12 16:05:00+00', 9000, 250, 135000, 3750, 15000, false, NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:05:00+00', NULL, NULL, NULL, 0, NULL, NULL, NULL),
  ('01a301ea-f3a9-7565-a5ed-473fda922ad8', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'rejected', 1, '2027-01-12 16:06:00+00', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'INV-6', true, 'LD-6', '2027-01-12', 90000, '[]', '2027-01-12 16:06:00+00', 9000, 250, 81000, 2250, 9000, false, '2027-01-12 16:06:00+00', 'signature_missing', 'We can’t see who signed for the load. Scan it again with all four corners showing.', '01a301ea-f391-736f-b8e1-6f262d1f8866', NULL, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL),
  ('01a301ea-f420-7193-a9bf-40de332fc099', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'draft', 1, '2027-01-12 16:07:00+00', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'INV-7', true, 'LD-7', '2027-01-12', 120000, '[]', NULL, NULL, NULL, NULL, NULL, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL);
INSERT INTO receivables (invoice_id, carrier_id, debtor_id, invoice_date, amount_cents, paid_cents, shortfall_cents, withheld_cents) VALUES
  ('01a301ea-ed95-72cb-8f48-262a5038e9a8', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-db31-77d4-8dec-813ce1cd67fc', '2027-01-12', 185050, 0, 0, 0),
  ('01a301ea-e82b-757b-bcd8-64cfaf93fd88', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-db31-77d4-8dec-813ce1cd67fc', '2027-01-12', 200000, 200000, 0, 0),
  ('01a301ea-ec72-7707-9e43-801debcf3d06', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-db31-77d4-8dec-813ce1cd67fc', '2027-01-12', 200000, 160000, 40000, 15000),
  ('01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-db31-77d4-8dec-813ce1cd67fc', '2027-01-12', 200000, 0, 200000, 15000),
  ('01a301ea-f301-7232-a2cc-fda3d41834a7', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-db31-77d4-8dec-813ce1cd67fc', '2027-01-12', 150000, 0, 0, 0);
INSERT INTO payouts (id, carrier_id, invoice_id, kind, status, amount_cents, charges_cents, fuel_cents, shortfall_cents, credited_payment_id, payment_date, created_at, method, provider_ref, bank_account_id, paid_at, paid_on, failed_at, return_code, is_awaiting_replacement, replaces_payout_id, original_payout_id, is_reversed) VALUES
  ('01a301ea-e889-763a-8f3a-1495f3395876', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 'advance', 'paid', 91594, 0, 88406, 0, NULL, '2027-01-12', '2027-01-12 16:01:00+00', 'ach', '123456780000001', '01a301ea-d7f5-7331-9fc1-6ce390303541', '2027-01-12 16:04:00+00', '2027-01-12', NULL, NULL, false, NULL, NULL, false),
  ('01a301ea-ecca-7347-9fb3-a9d904f04189', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ec72-7707-9e43-801debcf3d06', 'advance', 'paid', 180000, 0, 0, 0, NULL, '2027-01-12', '2027-01-12 16:02:00+00', 'ach', '123456780000002', '01a301ea-d7f5-7331-9fc1-6ce390303541', '2027-01-12 16:04:00+00', '2027-01-12', NULL, NULL, false, NULL, NULL, false),
  ('01a301ea-ed41-7137-8f52-614526e81837', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', 'advance', 'paid', 180000, 0, 0, 0, NULL, '2027-01-12', '2027-01-12 16:03:00+00', 'ach', '123456780000003', '01a301ea-d7f5-7331-9fc1-6ce390303541', '2027-01-12 16:04:00+00', '2027-01-12', NULL, NULL, false, NULL, NULL, false),
  ('01a301ea-edd9-76b4-8db2-91d413020cde', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ed95-72cb-8f48-262a5038e9a8', 'advance', 'failed', 166545, 0, 0, 0, NULL, '2027-01-12', '2027-01-12 16:04:00+00', 'ach', '123456780000004', '01a301ea-d7f5-7331-9fc1-6ce390303541', '2027-01-12 16:04:00+00', '2027-01-12', '2027-01-12 16:04:00+00', 'R24', true, NULL, NULL, false),
  ('01a301ea-ef05-7202-9dfe-12fcd3e99d44', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 'reserve_release', 'paid', 15000, 0, 0, 0, NULL, '2027-01-12', '2027-01-12 16:04:00+00', 'wire', 'FED-20931', '01a301ea-d7f5-7331-9fc1-6ce390303541', '2027-01-12 16:04:00+00', '2027-01-12', NULL, NULL, false, NULL, NULL, false),
  ('01a301ea-ef4a-70c2-8c10-dc950e8de794', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 'reserve_release', 'pending', 2500, 0, 0, 0, '01a301ea-eedb-74a9-a6eb-bee998a9dc92', '2027-01-12', '2027-01-12 16:04:00+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, NULL, NULL, false),
  ('01a301ea-ef8b-721d-8df5-97429decd7d4', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ec72-7707-9e43-801debcf3d06', 'reserve_release', 'failed', 15000, 0, 0, 0, NULL, '2027-01-12', '2027-01-12 16:04:00+00', NULL, NULL, NULL, NULL, NULL, '2027-01-12 16:04:00+00', NULL, false, NULL, NULL, true),
  ('01a301ea-f331-7441-a665-bc5b02c4b5b1', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-f301-7232-a2cc-fda3d41834a7', 'advance', 'in_transit', 110000, 25000, 0, 0, NULL, '2027-01-12', '2027-01-12 16:05:00+00', 'wire', NULL, '01a301ea-d7f5-7331-9fc1-6ce390303541', NULL, NULL, NULL, NULL, false, NULL, NULL, false);
INSERT INTO ach_entries (file_id, trace_number, payout_id, is_voided) VALUES
  ('01a301ea-ee08-75c4-87ac-3d939cda35c9', '123456780000001', '01a301ea-e889-763a-8f3a-1495f3395876', false),
  ('01a301ea-ee08-75c4-87ac-3d939cda35c9', '123456780000002', '01a301ea-ecca-7347-9fb3-a9d904f04189', false),
  ('01a301ea-ee08-75c4-87ac-3d939cda35c9', '123456780000003', '01a301ea-ed41-7137-8f52-614526e81837', false),
  ('01a301ea-ee08-75c4-87ac-3d939cda35c9', '123456780000004', '01a301ea-edd9-76b4-8db2-91d413020cde', false);
INSERT INTO ach_notices (id, code, original_trace_number, amount_cents, receiver_name, masked_corrected_data, outcome, payout_id, created_at, resolution) VALUES
  ('01a301ea-eea2-7589-afde-5f3522b9b174', 'R24', '123456780000004', 166545, 'Calloway Transport LLC', NULL, 'returned', '01a301ea-edd9-76b4-8db2-91d413020cde', '2027-01-12 16:04:00+00', NULL);
INSERT INTO audit_log (id, created_at, actor_kind, actor_id, action, subject_id, details) OVERRIDING SYSTEM VALUE VALUES
  (1, '2027-01-12 16:00:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'carrier.created', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '{}'),
  (2, '2027-01-12 16:00:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'bank_account.added', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '{"last4": "4417", "bankAccountId": "01a301ea-d7f5-7331-9fc1-6ce390303541"}'),
  (3, '2027-01-12 16:00:00+00', 'system', NULL, 'bank_account.verified', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '{"last4": "4417", "bankAccountId": "01a301ea-d7f5-7331-9fc1-6ce390303541"}'),
  (4, '2027-01-12 16:00:00+00', 'system', NULL, 'carrier.verified', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '{}'),
  (5, '2027-01-12 16:00:00+00', 'system', NULL, 'debtor.created', '01a301ea-db31-77d4-8dec-813ce1cd67fc', '{"name": "Alderbrook Logistics"}'),
  (6, '2027-01-12 16:00:00+00', 'system', NULL, 'debtor.graded', '01a301ea-db31-77d4-8dec-813ce1cd67fc', '{"grade": "B", "daysToPay": 32}'),
  (7, '2027-01-12 16:00:00+00', 'system', NULL, 'debtor.billing_address_changed', '01a301ea-db31-77d4-8dec-813ce1cd67fc', '{"email": "billing@alderbrook.example", "postalAddress": "400 Commerce Drive, Tulsa, OK", "previousEmail": null}'),
  (8, '2027-01-12 16:00:00+00', 'system', NULL, 'debtor.billing_address_verified', '01a301ea-db31-77d4-8dec-813ce1cd67fc', '{"email": "billing@alderbrook.example"}'),
  (9, '2027-01-12 16:00:00+00', 'system', NULL, 'debtor.approved', '01a301ea-db31-77d4-8dec-813ce1cd67fc', '{}'),
  (10, '2027-01-12 16:00:00+00', 'system', NULL, 'carrier.terms_changed', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '{"to": {"feeRateBps": 250, "advanceRateBps": 9000}, "from": {"feeRateBps": 300, "advanceRateBps": 9700}}'),
  (11, '2027-01-12 16:00:00+00', 'system', NULL, 'staff_user.created', '01a301ea-dc59-7222-81d1-c75f32b6ca87', '{"email": "staff-db43d896dafc@carrier.example"}'),
  (12, '2027-01-12 16:00:00+00', 'system', NULL, 'fuel_card.requested', '01a301ea-e0b4-73fd-b693-32402c3ed1a5', '{"id": null, "assignment": {"userId": "01a301ea-db6f-72ce-9cb8-79d6bd2201ce", "truckUnit": "466025"}, "allowedProducts": ["diesel", "def", "reefer"], "dailyLimitCents": 100000}'),
  (13, '2027-01-12 16:00:00+00', 'system', NULL, 'fuel_card.issued', '01a301ea-e0b4-73fd-b693-32402c3ed1a5', '{"last4": "0541"}'),
  (14, '2027-01-12 16:00:00+00', 'system', NULL, 'carrier.fuel_credit_limit_set', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '{"limitCents": 500000}'),
  (15, '2027-01-12 16:00:00+00', 'system', NULL, 'import.completed', '01a301ea-e51a-7259-bdd4-efff01b92baf', '{"kind": "card-transactions", "fileName": "import.csv"}'),
  (16, '2027-01-12 16:01:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.created', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '{"number": "INV-1", "amountCents": 200000}'),
  (17, '2027-01-12 16:01:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.submitted', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '{"number": "INV-1", "amountCents": 200000}'),
  (18, '2027-01-12 16:01:00+00', 'system', NULL, 'invoice.review_started', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '{"number": "INV-1", "amountCents": 200000}'),
  (19, '2027-01-12 16:01:00+00', 'system', NULL, 'invoice.approved', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '{"number": "INV-1", "amountCents": 200000}'),
  (20, '2027-01-12 16:01:00+00', 'system', NULL, 'payout.created', '01a301ea-e889-763a-8f3a-1495f3395876', '{"invoiceId": "01a301ea-e82b-757b-bcd8-64cfaf93fd88", "amountCents": 91594}'),
  (21, '2027-01-12 16:02:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.created', '01a301ea-ec72-7707-9e43-801debcf3d06', '{"number": "INV-2", "amountCents": 200000}'),
  (22, '2027-01-12 16:02:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.submitted', '01a301ea-ec72-7707-9e43-801debcf3d06', '{"number": "INV-2", "amountCents": 200000}'),
  (23, '2027-01-12 16:02:00+00', 'system', NULL, 'invoice.review_started', '01a301ea-ec72-7707-9e43-801debcf3d06', '{"number": "INV-2", "amountCents": 200000}'),
  (24, '2027-01-12 16:02:00+00', 'system', NULL, 'invoice.approved', '01a301ea-ec72-7707-9e43-801debcf3d06', '{"number": "INV-2", "amountCents": 200000}'),
  (25, '2027-01-12 16:02:00+00', 'system', NULL, 'payout.created', '01a301ea-ecca-7347-9fb3-a9d904f04189', '{"invoiceId": "01a301ea-ec72-7707-9e43-801debcf3d06", "amountCents": 180000}'),
  (26, '2027-01-12 16:03:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.created', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '{"number": "INV-3", "amountCents": 200000}'),
  (27, '2027-01-12 16:03:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.submitted', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '{"number": "INV-3", "amountCents": 200000}'),
  (28, '2027-01-12 16:03:00+00', 'system', NULL, 'invoice.review_started', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '{"number": "INV-3", "amountCents": 200000}'),
  (29, '2027-01-12 16:03:00+00', 'system', NULL, 'invoice.approved', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '{"number": "INV-3", "amountCents": 200000}'),
  (30, '2027-01-12 16:03:00+00', 'system', NULL, 'payout.created', '01a301ea-ed41-7137-8f52-614526e81837', '{"invoiceId": "01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e", "amountCents": 180000}'),
  (31, '2027-01-12 16:04:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.created', '01a301ea-ed95-72cb-8f48-262a5038e9a8', '{"number": "INV-4", "amountCents": 185050}'),
  (32, '2027-01-12 16:04:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.submitted', '01a301ea-ed95-72cb-8f48-262a5038e9a8', '{"number": "INV-4", "amountCents": 185050}'),
  (33, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.review_started', '01a301ea-ed95-72cb-8f48-262a5038e9a8', '{"number": "INV-4", "amountCents": 185050}'),
  (34, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.approved', '01a301ea-ed95-72cb-8f48-262a5038e9a8', '{"number": "INV-4", "amountCents": 185050}'),
  (35, '2027-01-12 16:04:00+00', 'system', NULL, 'payout.created', '01a301ea-edd9-76b4-8db2-91d413020cde', '{"invoiceId": "01a301ea-ed95-72cb-8f48-262a5038e9a8", "amountCents": 166545}'),
  (36, '2027-01-12 16:04:00+00', 'system', NULL, 'ach_file.exported', '01a301ea-ee08-75c4-87ac-3d939cda35c9', '{"entryCount": 4, "amountCents": 618139}'),
  (37, '2027-01-12 16:04:00+00', 'system', NULL, 'payout.paid', '01a301ea-e889-763a-8f3a-1495f3395876', '{"method": "ach", "reference": "123456780000001", "amountCents": 91594}'),
  (38, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.funded', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '{"number": "INV-1", "amountCents": 200000}'),
  (39, '2027-01-12 16:04:00+00', 'system', NULL, 'payout.paid', '01a301ea-ecca-7347-9fb3-a9d904f04189', '{"method": "ach", "reference": "123456780000002", "amountCents": 180000}'),
  (40, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.funded', '01a301ea-ec72-7707-9e43-801debcf3d06', '{"number": "INV-2", "amountCents": 200000}'),
  (41, '2027-01-12 16:04:00+00', 'system', NULL, 'payout.paid', '01a301ea-ed41-7137-8f52-614526e81837', '{"method": "ach", "reference": "123456780000003", "amountCents": 180000}'),
  (42, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.funded', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '{"number": "INV-3", "amountCents": 200000}'),
  (43, '2027-01-12 16:04:00+00', 'system', NULL, 'payout.paid', '01a301ea-edd9-76b4-8db2-91d413020cde', '{"method": "ach", "reference": "123456780000004", "amountCents": 166545}'),
  (44, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.funded', '01a301ea-ed95-72cb-8f48-262a5038e9a8', '{"number": "INV-4", "amountCents": 185050}'),
  (45, '2027-01-12 16:04:00+00', 'system', NULL, 'ach_file.settled', '01a301ea-ee08-75c4-87ac-3d939cda35c9', '{}'),
  (46, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.advance_returned', '01a301ea-ed95-72cb-8f48-262a5038e9a8', '{"number": "INV-4", "amountCents": 185050}'),
  (47, '2027-01-12 16:04:00+00', 'system', NULL, 'payout.returned', '01a301ea-edd9-76b4-8db2-91d413020cde', '{"returnCode": "R24", "amountCents": 166545}'),
  (48, '2027-01-12 16:04:00+00', 'system', NULL, 'import.completed', '01a301ea-eec5-70fd-be5b-457656f02dea', '{"kind": "ach-returns", "fileName": "import.csv"}'),
  (49, '2027-01-12 16:04:00+00', 'system', NULL, 'debtor_payment.recorded', '01a301ea-eedb-74a9-a6eb-bee998a9dc92', '{"reference": "199969512", "amountCents": 202500}'),
  (50, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.paid_by_debtor', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '{"number": "INV-1", "amountCents": 200000}'),
  (51, '2027-01-12 16:04:00+00', 'system', NULL, 'payout.created', '01a301ea-ef05-7202-9dfe-12fcd3e99d44', '{"invoiceId": "01a301ea-e82b-757b-bcd8-64cfaf93fd88", "amountCents": 15000}'),
  (52, '2027-01-12 16:04:00+00', 'system', NULL, 'debtor_payment.allocated', '01a301ea-eedb-74a9-a6eb-bee998a9dc92', '{"invoiceIds": ["01a301ea-e82b-757b-bcd8-64cfaf93fd88"], "amountCents": 200000}'),
  (53, '2027-01-12 16:04:00+00', 'system', NULL, 'payout.paid', '01a301ea-ef05-7202-9dfe-12fcd3e99d44', '{"method": "wire", "reference": "FED-20931", "amountCents": 15000}'),
  (54, '2027-01-12 16:04:00+00', 'system', NULL, 'payout.created', '01a301ea-ef4a-70c2-8c10-dc950e8de794', '{"invoiceId": "01a301ea-e82b-757b-bcd8-64cfaf93fd88", "amountCents": 2500}'),
  (55, '2027-01-12 16:04:00+00', 'system', NULL, 'debtor_payment.allocated', '01a301ea-eedb-74a9-a6eb-bee998a9dc92', '{"invoiceIds": ["01a301ea-e82b-757b-bcd8-64cfaf93fd88"], "amountCents": 2500}'),
  (60, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.payment_reversed', '01a301ea-ec72-7707-9e43-801debcf3d06', '{"number": "INV-2", "amountCents": 200000}'),
  (61, '2027-01-12 16:04:00+00', 'system', NULL, 'debtor_payment.reversed', '01a301ea-ef68-7307-8a73-f61cb28f3438', '{"reason": "Insufficient funds", "amountCents": 200000}'),
  (66, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.shortfall_settled', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '{"chargedCents": 0, "shortfallCents": 200000, "writtenOffCents": 185000}'),
  (67, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.closed_unpaid', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '{"number": "INV-3", "amountCents": 200000}'),
  (72, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.packet_mailed', '01a301ea-ed95-72cb-8f48-262a5038e9a8', '{"number": "INV-4", "amountCents": 185050}'),
  (56, '2027-01-12 16:04:00+00', 'system', NULL, 'debtor_payment.recorded', '01a301ea-ef68-7307-8a73-f61cb28f3438', '{"reference": "717280690", "amountCents": 200000}'),
  (57, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.paid_by_debtor', '01a301ea-ec72-7707-9e43-801debcf3d06', '{"number": "INV-2", "amountCents": 200000}'),
  (58, '2027-01-12 16:04:00+00', 'system', NULL, 'payout.created', '01a301ea-ef8b-721d-8df5-97429decd7d4', '{"invoiceId": "01a301ea-ec72-7707-9e43-801debcf3d06", "amountCents": 15000}'),
  (59, '2027-01-12 16:04:00+00', 'system', NULL, 'debtor_payment.allocated', '01a301ea-ef68-7307-8a73-f61cb28f3438', '{"invoiceIds": ["01a301ea-ec72-7707-9e43-801debcf3d06"], "amountCents": 200000}'),
  (64, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.shortfall_settled', '01a301ea-ec72-7707-9e43-801debcf3d06', '{"chargedCents": 25000, "shortfallCents": 40000, "writtenOffCents": 0}'),
  (65, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.closed_short', '01a301ea-ec72-7707-9e43-801debcf3d06', '{"number": "INV-2", "amountCents": 200000}'),
  (68, '2027-01-12 16:04:00+00', 'system', NULL, 'debtor_payment.recorded', '01a301ea-f00e-76d4-9229-bfb10725ef83', '{"reference": "LATE-1", "amountCents": 200000}'),
  (69, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.packet_mailed', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '{"number": "INV-1", "amountCents": 200000}'),
  (71, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.packet_mailed', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '{"number": "INV-3", "amountCents": 200000}'),
  (82, '2027-01-12 16:06:00+00', 'system', NULL, 'invoice.rejected', '01a301ea-f3a9-7565-a5ed-473fda922ad8', '{"number": "INV-6", "amountCents": 90000}'),
  (62, '2027-01-12 16:04:00+00', 'system', NULL, 'debtor_payment.recorded', '01a301ea-efba-75a5-98fd-fe5e0108a42d', '{"reference": "271514322", "amountCents": 160000}'),
  (63, '2027-01-12 16:04:00+00', 'system', NULL, 'debtor_payment.allocated', '01a301ea-efba-75a5-98fd-fe5e0108a42d', '{"invoiceIds": ["01a301ea-ec72-7707-9e43-801debcf3d06"], "amountCents": 160000}'),
  (70, '2027-01-12 16:04:00+00', 'system', NULL, 'invoice.packet_mailed', '01a301ea-ec72-7707-9e43-801debcf3d06', '{"number": "INV-2", "amountCents": 200000}'),
  (73, '2027-01-12 16:05:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.created', '01a301ea-f301-7232-a2cc-fda3d41834a7', '{"number": "INV-5", "amountCents": 150000}'),
  (74, '2027-01-12 16:05:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.submitted', '01a301ea-f301-7232-a2cc-fda3d41834a7', '{"number": "INV-5", "amountCents": 150000}'),
  (75, '2027-01-12 16:05:00+00', 'system', NULL, 'invoice.review_started', '01a301ea-f301-7232-a2cc-fda3d41834a7', '{"number": "INV-5", "amountCents": 150000}'),
  (76, '2027-01-12 16:05:00+00', 'system', NULL, 'invoice.approved', '01a301ea-f301-7232-a2cc-fda3d41834a7', '{"number": "INV-5", "amountCents": 150000}'),
  (77, '2027-01-12 16:05:00+00', 'system', NULL, 'payout.created', '01a301ea-f331-7441-a665-bc5b02c4b5b1', '{"invoiceId": "01a301ea-f301-7232-a2cc-fda3d41834a7", "amountCents": 110000}'),
  (78, '2027-01-12 16:05:00+00', 'staff', '01a301ea-dc59-7222-81d1-c75f32b6ca87', 'payout.transfer_started', '01a301ea-f331-7441-a665-bc5b02c4b5b1', '{"method": "wire", "amountCents": 110000}'),
  (79, '2027-01-12 16:06:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.created', '01a301ea-f3a9-7565-a5ed-473fda922ad8', '{"number": "INV-6", "amountCents": 90000}'),
  (80, '2027-01-12 16:06:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.submitted', '01a301ea-f3a9-7565-a5ed-473fda922ad8', '{"number": "INV-6", "amountCents": 90000}'),
  (81, '2027-01-12 16:06:00+00', 'system', NULL, 'invoice.review_started', '01a301ea-f3a9-7565-a5ed-473fda922ad8', '{"number": "INV-6", "amountCents": 90000}'),
  (83, '2027-01-12 16:07:00+00', 'user', '01a301ea-d789-77f2-b93b-d807148beb3e', 'invoice.created', '01a301ea-f420-7193-a9bf-40de332fc099', '{"number": "INV-7", "amountCents": 120000}');
INSERT INTO fuel_cards (id, carrier_id, status, processor_card_id, last4, assigned_user_id, truck_unit, daily_limit_cents, allowed_products, is_lost, requested_at, closed_at) VALUES
  ('01a301ea-e0b4-73fd-b693-32402c3ed1a5', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'active', 'card_01a301eae0c870d6ac65978c648ec8a7', '0541', '01a301ea-db6f-72ce-9cb8-79d6bd2201ce', '466025', 100000, '{diesel,def,reefer}', false, '2027-01-12 16:00:00+00', NULL);
INSERT INTO card_events (id, card_id, authorization_id, received_at) VALUES
  ('evt_01a301eae1ce703da867dcab9b65b2bb', '01a301ea-e0b4-73fd-b693-32402c3ed1a5', NULL, '2027-01-12 16:00:00+00'),
  ('evt_01a301eaf437709cbd4af588952288f1', '01a301ea-e0b4-73fd-b693-32402c3ed1a5', NULL, '2027-01-12 16:07:00+00');
INSERT INTO card_statement_entries (id, last4, invoice_date, invoice_number, station_name, total_cents, entry, file_name, imported_at, resolved_at, card_id) VALUES
  ('01a301ea-e300-70cb-b005-f0762a5e2f21', '9999', '2026-12-29', '90517', 'Tin Rooster', 7898, '{"last4": "9999", "lines": [{"product": "reefer", "amountCents": 7898, "milligallons": 25000, "cardPriceMills": 3159, "postedPriceMills": null}], "invoice": {"date": "2026-12-29", "number": "90517"}, "merchant": {"city": "Avoca", "name": "Tin Rooster", "state": "IA", "stationId": null}, "localTime": "2026-12-29T12:00:00", "truckUnit": "101", "driverName": "Sam Ortega", "totalCents": 7898}', 'import.csv', '2027-01-12 16:00:00+00', NULL, NULL),
  ('01a301ea-e3e2-7150-93ea-2656e50697d4', '0541', '2027-01-05', '48213', 'Prairie Lantern', 37451, '{"last4": "0541", "lines": [{"product": "diesel", "amountCents": 34254, "milligallons": 97900, "cardPriceMills": 3499, "postedPriceMills": null}, {"product": "def", "amountCents": 3197, "milligallons": 8200, "cardPriceMills": 3899, "postedPriceMills": null}], "invoice": {"date": "2027-01-05", "number": "48213"}, "merchant": {"city": "Grand Island", "name": "Prairie Lantern", "state": "NE", "stationId": null}, "localTime": "2027-01-05T12:00:00", "truckUnit": "101", "driverName": "Sam Ortega", "totalCents": 37451}', 'import.csv', '2027-01-12 16:00:00+00', '2027-01-12 16:00:00+00', '01a301ea-e0b4-73fd-b693-32402c3ed1a5'),
  ('01a301ea-e4f9-751e-9bf4-4f1032876c72', '0541', '2027-01-07', '77120', 'Wagonmark Plaza', 21264, '{"last4": "0541", "lines": [{"product": "diesel", "amountCents": 21114, "milligallons": 60000, "cardPriceMills": 3519, "postedPriceMills": null}], "invoice": {"date": "2027-01-07", "number": "77120"}, "merchant": {"city": "Salina", "name": "Wagonmark Plaza", "state": "KS", "stationId": null}, "localTime": "2027-01-07T12:00:00", "truckUnit": "101", "driverName": "Sam Ortega", "totalCents": 21264}', 'import.csv', '2027-01-12 16:00:00+00', '2027-01-12 16:00:00+00', '01a301ea-e0b4-73fd-b693-32402c3ed1a5');
INSERT INTO charges (id, carrier_id, invoice_id, reason, amount_cents, outstanding_cents, created_at) VALUES
  ('01a301ea-efd6-7422-92cb-95062c41e251', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ec72-7707-9e43-801debcf3d06', 'short_pay', 25000, 0, '2027-01-12 16:04:00+00');
INSERT INTO charge_collections (id, charge_id, payout_id, repayment_reference, amount_cents, created_at) VALUES
  ('01a301ea-f337-7461-87a2-25c101718fa3', '01a301ea-efd6-7422-92cb-95062c41e251', '01a301ea-f331-7441-a665-bc5b02c4b5b1', NULL, 25000, '2027-01-12 16:05:00+00');
INSERT INTO credit_checks (id, carrier_id, debtor_id, grade, avg_days_to_pay, grade_basis, paid_invoice_count, approved, checked_at, created_at) VALUES
  ('01a301ea-f4a6-7325-909f-4fe10fe0d93a', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-db31-77d4-8dec-813ce1cd67fc', 'B', 32, 'credit_file', 0, true, '2027-01-12 16:07:00+00', '2027-01-12 16:07:00+00');
INSERT INTO fuel_credit_limits (carrier_id, limit_cents) VALUES
  ('01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 500000);
INSERT INTO fuel_transactions (id, carrier_id, card_id, status, occurred_at, station_id, station_name, city, state, invoice_date, invoice_number, authorization_id, authorized_cents, hold_expires_at, decline_reason, declined_product, total_cents, savings_cents, diesel_milligallons, diesel_cents, lines, is_imported, receipt_document_id) VALUES
  ('01a301ea-e1ed-7642-84e7-c78c5a3feec1', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e0b4-73fd-b693-32402c3ed1a5', 'settled', '2027-01-12 16:00:00+00', NULL, 'Prairie Lantern', 'Grand Island', 'NE', '2027-01-12', '45605888', NULL, NULL, NULL, NULL, NULL, 29691, 3960, 90000, 29691, '[{"product": "diesel", "amountCents": 29691, "milligallons": 90000, "cardPriceMills": 3299, "postedPriceMills": 3739}]', false, NULL),
  ('01a301ea-e411-771e-8ba0-177c573e5a31', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e0b4-73fd-b693-32402c3ed1a5', 'settled', '2027-01-05 18:00:00+00', NULL, 'Prairie Lantern', 'Grand Island', 'NE', '2027-01-05', '48213', NULL, NULL, NULL, NULL, NULL, 37451, 0, 97900, 34254, '[{"product": "diesel", "amountCents": 34254, "milligallons": 97900, "cardPriceMills": 3499, "postedPriceMills": null}, {"product": "def", "amountCents": 3197, "milligallons": 8200, "cardPriceMills": 3899, "postedPriceMills": null}]', true, NULL),
  ('01a301ea-e50d-73fe-80e8-8f0b78df3f36', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e0b4-73fd-b693-32402c3ed1a5', 'settled', '2027-01-07 18:00:00+00', NULL, 'Wagonmark Plaza', 'Salina', 'KS', '2027-01-07', '77120', NULL, NULL, NULL, NULL, NULL, 21264, 0, 60000, 21114, '[{"product": "diesel", "amountCents": 21114, "milligallons": 60000, "cardPriceMills": 3519, "postedPriceMills": null}]', true, NULL),
  ('01a301ea-e55e-7418-9aa3-ef3b93a0258f', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e0b4-73fd-b693-32402c3ed1a5', 'pending', '2027-01-12 16:00:00+00', NULL, 'Prairie Lantern', 'Grand Island', 'NE', NULL, NULL, 'evt_hold', 20000, '2027-01-15 16:00:00+00', NULL, NULL, 0, 0, 0, 0, '[]', false, NULL),
  ('01a301ea-f446-73a1-bf1f-ea2c533f3c95', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e0b4-73fd-b693-32402c3ed1a5', 'settled', '2027-01-12 16:07:00+00', NULL, 'Prairie Lantern', 'Grand Island', 'NE', '2027-01-12', '67607077', NULL, NULL, NULL, NULL, NULL, 31000, 0, 0, 0, '[]', false, NULL);
INSERT INTO staff_users (id, email, name, totp_secret_encrypted, totp_last_step, totp_failure_count, totp_failed_at, created_at, last_signed_in_at, deactivated_at) VALUES
  ('01a301ea-dc59-7222-81d1-c75f32b6ca87', 'staff-db43d896dafc@carrier.example', 'Pat Lindqvist', '\xf3824719939335c2bc2f299e2210f07f3e500f9720ffc4e34e6b645a8ce9baa1bcfd532a7f5702faac08d986a955bd3a1aa2c4c13ac122372ec4c883', 0, 0, '1970-01-01 00:00:00+00', '2027-01-12 16:00:00+00', NULL, NULL);
INSERT INTO imports (id, kind, file_name, staff_user_id, added_count, changed_count, unchanged_count, skipped_count, skipped_rows, notes, created_at) VALUES
  ('01a301ea-e51a-7259-bdd4-efff01b92baf', 'card-transactions', 'import.csv', NULL, 3, 0, 0, 1, '[{"cause": "No card ends in 9999; it waits under Fuel cards, Unmatched purchases", "row_number": 5}]', '{}', '2027-01-12 16:00:00+00'),
  ('01a301ea-eec5-70fd-be5b-457656f02dea', 'ach-returns', 'import.csv', NULL, 0, 1, 0, 0, '[]', '{}', '2027-01-12 16:04:00+00');
INSERT INTO invoice_documents (invoice_id, document_id) VALUES
  ('01a301ea-e82b-757b-bcd8-64cfaf93fd88', '01a301ea-e5a3-7209-87dc-1cf853f21927'),
  ('01a301ea-e82b-757b-bcd8-64cfaf93fd88', '01a301ea-e66f-77a2-96b5-7844c7967205'),
  ('01a301ea-ec72-7707-9e43-801debcf3d06', '01a301ea-e932-7632-928e-d841c28e9b9a'),
  ('01a301ea-ec72-7707-9e43-801debcf3d06', '01a301ea-ea21-77f2-a182-ea7fb53ff074'),
  ('01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '01a301ea-ecd7-72ae-90f2-b220adda2b30'),
  ('01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '01a301ea-ece5-7775-b84e-9d3ea4fdd127'),
  ('01a301ea-ed95-72cb-8f48-262a5038e9a8', '01a301ea-ed65-72d1-bae4-ef18f5d71858'),
  ('01a301ea-ed95-72cb-8f48-262a5038e9a8', '01a301ea-ed7b-71aa-9ee2-93e2de9947b0'),
  ('01a301ea-f301-7232-a2cc-fda3d41834a7', '01a301ea-f2ca-75c0-b5f4-013ccfa21cc7'),
  ('01a301ea-f301-7232-a2cc-fda3d41834a7', '01a301ea-f2e9-7204-8878-7e7ecb4d931e'),
  ('01a301ea-f3a9-7565-a5ed-473fda922ad8', '01a301ea-f378-717c-98f4-7e61e96603cd'),
  ('01a301ea-f3a9-7565-a5ed-473fda922ad8', '01a301ea-f391-736f-b8e1-6f262d1f8866'),
  ('01a301ea-f420-7193-a9bf-40de332fc099', '01a301ea-f401-7189-879f-b4ffeb3b8ed8'),
  ('01a301ea-f420-7193-a9bf-40de332fc099', '01a301ea-f411-721c-9283-80bbaa8531cc');
INSERT INTO invoice_events (id, invoice_id, kind, occurred_at, reject_reason, note) OVERRIDING SYSTEM VALUE VALUES
  (1, '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 'created', '2027-01-12 16:01:00+00', NULL, NULL),
  (2, '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 'submitted', '2027-01-12 16:01:00+00', NULL, NULL),
  (3, '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 'review_started', '2027-01-12 16:01:00+00', NULL, NULL),
  (4, '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 'approved', '2027-01-12 16:01:00+00', NULL, NULL),
  (5, '01a301ea-ec72-7707-9e43-801debcf3d06', 'created', '2027-01-12 16:02:00+00', NULL, NULL),
  (6, '01a301ea-ec72-7707-9e43-801debcf3d06', 'submitted', '2027-01-12 16:02:00+00', NULL, NULL),
  (7, '01a301ea-ec72-7707-9e43-801debcf3d06', 'review_started', '2027-01-12 16:02:00+00', NULL, NULL),
  (8, '01a301ea-ec72-7707-9e43-801debcf3d06', 'approved', '2027-01-12 16:02:00+00', NULL, NULL),
  (9, '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', 'created', '2027-01-12 16:03:00+00', NULL, NULL),
  (10, '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', 'submitted', '2027-01-12 16:03:00+00', NULL, NULL),
  (11, '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', 'review_started', '2027-01-12 16:03:00+00', NULL, NULL),
  (12, '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', 'approved', '2027-01-12 16:03:00+00', NULL, NULL),
  (13, '01a301ea-ed95-72cb-8f48-262a5038e9a8', 'created', '2027-01-12 16:04:00+00', NULL, NULL),
  (14, '01a301ea-ed95-72cb-8f48-262a5038e9a8', 'submitted', '2027-01-12 16:04:00+00', NULL, NULL),
  (15, '01a301ea-ed95-72cb-8f48-262a5038e9a8', 'review_started', '2027-01-12 16:04:00+00', NULL, NULL),
  (16, '01a301ea-ed95-72cb-8f48-262a5038e9a8', 'approved', '2027-01-12 16:04:00+00', NULL, NULL),
  (17, '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 'funded', '2027-01-12 16:04:00+00', NULL, NULL),
  (18, '01a301ea-ec72-7707-9e43-801debcf3d06', 'funded', '2027-01-12 16:04:00+00', NULL, NULL),
  (19, '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', 'funded', '2027-01-12 16:04:00+00', NULL, NULL),
  (20, '01a301ea-ed95-72cb-8f48-262a5038e9a8', 'funded', '2027-01-12 16:04:00+00', NULL, NULL),
  (21, '01a301ea-ed95-72cb-8f48-262a5038e9a8', 'advance_returned', '2027-01-12 16:04:00+00', NULL, NULL),
  (22, '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 'paid_by_debtor', '2027-01-12 16:04:00+00', NULL, NULL),
  (23, '01a301ea-ec72-7707-9e43-801debcf3d06', 'paid_by_debtor', '2027-01-12 16:04:00+00', NULL, NULL),
  (24, '01a301ea-ec72-7707-9e43-801debcf3d06', 'payment_reversed', '2027-01-12 16:04:00+00', NULL, NULL),
  (25, '01a301ea-ec72-7707-9e43-801debcf3d06', 'closed_short', '2027-01-12 16:04:00+00', NULL, NULL),
  (26, '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', 'closed_unpaid', '2027-01-12 16:04:00+00', NULL, NULL),
  (27, '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 'packet_mailed', '2027-01-12 16:04:00+00', NULL, NULL),
  (28, '01a301ea-ec72-7707-9e43-801debcf3d06', 'packet_mailed', '2027-01-12 16:04:00+00', NULL, NULL),
  (29, '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', 'packet_mailed', '2027-01-12 16:04:00+00', NULL, NULL),
  (30, '01a301ea-ed95-72cb-8f48-262a5038e9a8', 'packet_mailed', '2027-01-12 16:04:00+00', NULL, NULL),
  (31, '01a301ea-f301-7232-a2cc-fda3d41834a7', 'created', '2027-01-12 16:05:00+00', NULL, NULL),
  (32, '01a301ea-f301-7232-a2cc-fda3d41834a7', 'submitted', '2027-01-12 16:05:00+00', NULL, NULL),
  (33, '01a301ea-f301-7232-a2cc-fda3d41834a7', 'review_started', '2027-01-12 16:05:00+00', NULL, NULL),
  (34, '01a301ea-f301-7232-a2cc-fda3d41834a7', 'approved', '2027-01-12 16:05:00+00', NULL, NULL),
  (35, '01a301ea-f3a9-7565-a5ed-473fda922ad8', 'created', '2027-01-12 16:06:00+00', NULL, NULL),
  (36, '01a301ea-f3a9-7565-a5ed-473fda922ad8', 'submitted', '2027-01-12 16:06:00+00', NULL, NULL),
  (37, '01a301ea-f3a9-7565-a5ed-473fda922ad8', 'review_started', '2027-01-12 16:06:00+00', NULL, NULL),
  (38, '01a301ea-f3a9-7565-a5ed-473fda922ad8', 'rejected', '2027-01-12 16:06:00+00', 'signature_missing', 'We can’t see who signed for the load. Scan it again with all four corners showing.'),
  (39, '01a301ea-f420-7193-a9bf-40de332fc099', 'created', '2027-01-12 16:07:00+00', NULL, NULL);
INSERT INTO invoice_submissions (id, invoice_id, carrier_id, debtor_name, number, load_ref, invoice_date, amount_cents, charges, advance_rate_bps, fee_rate_bps, submitted_at) VALUES
  ('01a301ea-e86e-755c-b45b-26f910658334', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'Alderbrook Logistics', 'INV-1', 'LD-1', '2027-01-12', 200000, '[]', 9000, 250, '2027-01-12 16:01:00+00'),
  ('01a301ea-ec90-774a-bce6-1d7721238fcc', '01a301ea-ec72-7707-9e43-801debcf3d06', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'Alderbrook Logistics', 'INV-2', 'LD-2', '2027-01-12', 200000, '[]', 9000, 250, '2027-01-12 16:02:00+00'),
  ('01a301ea-ed0d-7102-a923-5192ab6c11f2', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'Alderbrook Logistics', 'INV-3', 'LD-3', '2027-01-12', 200000, '[]', 9000, 250, '2027-01-12 16:03:00+00'),
  ('01a301ea-edb5-704d-a5e9-543be7f506aa', '01a301ea-ed95-72cb-8f48-262a5038e9a8', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'Alderbrook Logistics', 'INV-4', 'LD-4', '2027-01-12', 185050, '[]', 9000, 250, '2027-01-12 16:04:00+00'),
  ('01a301ea-f310-7235-b5b0-b4e475a6ee6b', '01a301ea-f301-7232-a2cc-fda3d41834a7', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'Alderbrook Logistics', 'INV-5', 'LD-5', '2027-01-12', 150000, '[]', 9000, 250, '2027-01-12 16:05:00+00'),
  ('01a301ea-f3cc-7052-b406-9e283f65613e', '01a301ea-f3a9-7565-a5ed-473fda922ad8', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', 'Alderbrook Logistics', 'INV-6', 'LD-6', '2027-01-12', 90000, '[]', 9000, 250, '2027-01-12 16:06:00+00');
INSERT INTO jobs (id, payload, deduplication_key, status, attempt_count, run_after, last_error, created_at) OVERRIDING SYSTEM VALUE VALUES
  (14, '{"to": "owner-69b682d54592@carrier.example", "body": "We couldn''t approve invoice INV-6 to Alderbrook Logistics. No fee was charged.\n\nSignature cut off or missing.\nWe can’t see who signed for the load. Scan it again with all four corners showing.\n\nOpen the invoice in the app and tap Fix and resubmit.\n\nMilecairn\n", "kind": "send_mail", "subject": "Invoice INV-6 needs a fix"}', NULL, 'pending', 0, '1970-01-01 00:00:00+00', NULL, '2027-01-10 23:24:32.093143+00');
INSERT INTO ledger_transactions (id, kind, reference_id, carrier_id, invoice_id, posted_at) OVERRIDING SYSTEM VALUE VALUES
  (1, 'fuel_purchase', '01a301ea-e1ed-7642-84e7-c78c5a3feec1', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', NULL, '2027-01-12 16:00:00+00'),
  (2, 'fuel_purchase', '01a301ea-e411-771e-8ba0-177c573e5a31', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', NULL, '2027-01-12 16:00:00+00'),
  (3, 'fuel_purchase', '01a301ea-e50d-73fe-80e8-8f0b78df3f36', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', NULL, '2027-01-12 16:00:00+00'),
  (4, 'advance', '01a301ea-e889-763a-8f3a-1495f3395876', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '2027-01-12 16:01:00+00'),
  (5, 'advance', '01a301ea-ecca-7347-9fb3-a9d904f04189', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ec72-7707-9e43-801debcf3d06', '2027-01-12 16:02:00+00'),
  (6, 'advance', '01a301ea-ed41-7137-8f52-614526e81837', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '2027-01-12 16:03:00+00'),
  (7, 'advance', '01a301ea-edd9-76b4-8db2-91d413020cde', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ed95-72cb-8f48-262a5038e9a8', '2027-01-12 16:04:00+00'),
  (8, 'payout_transfer', '01a301ea-e889-763a-8f3a-1495f3395876', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '2027-01-12 16:04:00+00'),
  (9, 'payout_transfer', '01a301ea-ecca-7347-9fb3-a9d904f04189', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ec72-7707-9e43-801debcf3d06', '2027-01-12 16:04:00+00'),
  (10, 'payout_transfer', '01a301ea-ed41-7137-8f52-614526e81837', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '2027-01-12 16:04:00+00'),
  (11, 'payout_transfer', '01a301ea-edd9-76b4-8db2-91d413020cde', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ed95-72cb-8f48-262a5038e9a8', '2027-01-12 16:04:00+00'),
  (12, 'payout_return', '01a301ea-edd9-76b4-8db2-91d413020cde', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ed95-72cb-8f48-262a5038e9a8', '2027-01-12 16:04:00+00'),
  (13, 'payment_receipt', '01a301ea-eedb-74a9-a6eb-bee998a9dc92', NULL, NULL, '2027-01-12 16:04:00+00'),
  (14, 'payment_application', '01a301ea-eedb-74a9-a6eb-bee998a9dc92', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '2027-01-12 16:04:00+00'),
  (15, 'invoice_closure', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '2027-01-12 16:04:00+00'),
  (16, 'payout_transfer', '01a301ea-ef05-7202-9dfe-12fcd3e99d44', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '2027-01-12 16:04:00+00'),
  (17, 'payment_credit', '01a301ea-eedb-74a9-a6eb-bee998a9dc92', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', '2027-01-12 16:04:00+00'),
  (18, 'payment_receipt', '01a301ea-ef68-7307-8a73-f61cb28f3438', NULL, NULL, '2027-01-12 16:04:00+00'),
  (19, 'payment_application', '01a301ea-ef68-7307-8a73-f61cb28f3438', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ec72-7707-9e43-801debcf3d06', '2027-01-12 16:04:00+00'),
  (20, 'invoice_closure', '01a301ea-ec72-7707-9e43-801debcf3d06', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ec72-7707-9e43-801debcf3d06', '2027-01-12 16:04:00+00'),
  (21, 'payment_reversal', '01a301ea-ef68-7307-8a73-f61cb28f3438', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ec72-7707-9e43-801debcf3d06', '2027-01-12 16:04:00+00'),
  (22, 'payment_reversal', '01a301ea-ef68-7307-8a73-f61cb28f3438', NULL, NULL, '2027-01-12 16:04:00+00'),
  (23, 'payment_receipt', '01a301ea-efba-75a5-98fd-fe5e0108a42d', NULL, NULL, '2027-01-12 16:04:00+00'),
  (24, 'payment_application', '01a301ea-efba-75a5-98fd-fe5e0108a42d', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ec72-7707-9e43-801debcf3d06', '2027-01-12 16:04:00+00'),
  (25, 'shortfall', '01a301ea-ec72-7707-9e43-801debcf3d06', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ec72-7707-9e43-801debcf3d06', '2027-01-12 16:04:00+00'),
  (26, 'invoice_closure', '01a301ea-ec72-7707-9e43-801debcf3d06', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ec72-7707-9e43-801debcf3d06', '2027-01-12 16:04:00+00'),
  (27, 'shortfall', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '2027-01-12 16:04:00+00'),
  (28, 'invoice_closure', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-ecf1-7427-a8b8-f5d82cd7ff9e', '2027-01-12 16:04:00+00'),
  (29, 'payment_receipt', '01a301ea-f00e-76d4-9229-bfb10725ef83', NULL, NULL, '2027-01-12 16:04:00+00'),
  (30, 'advance', '01a301ea-f331-7441-a665-bc5b02c4b5b1', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-f301-7232-a2cc-fda3d41834a7', '2027-01-12 16:05:00+00'),
  (31, 'fuel_purchase', '01a301ea-f446-73a1-bf1f-ea2c533f3c95', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', NULL, '2027-01-12 16:07:00+00');
INSERT INTO ledger_entries (transaction_id, account, amount_cents) VALUES
  (1, 'fuel_balance', 29691),
  (1, 'card_processor_payable', -29691),
  (2, 'fuel_balance', 37451),
  (2, 'card_processor_payable', -37451),
  (3, 'fuel_balance', 21264),
  (3, 'card_processor_payable', -21264),
  (4, 'debtor_receivable', 200000),
  (4, 'reserve_held', -20000),
  (4, 'fuel_balance', -88406),
  (4, 'payouts_payable', -91594),
  (5, 'debtor_receivable', 200000),
  (5, 'reserve_held', -20000),
  (5, 'payouts_payable', -180000),
  (6, 'debtor_receivable', 200000),
  (6, 'reserve_held', -20000),
  (6, 'payouts_payable', -180000),
  (7, 'debtor_receivable', 185050),
  (7, 'reserve_held', -18505),
  (7, 'payouts_payable', -166545),
  (8, 'cash', -91594),
  (8, 'payouts_payable', 91594),
  (9, 'cash', -180000),
  (9, 'payouts_payable', 180000),
  (10, 'cash', -180000),
  (10, 'payouts_payable', 180000),
  (11, 'cash', -166545),
  (11, 'payouts_payable', 166545),
  (12, 'cash', 166545),
  (12, 'payouts_payable', -166545),
  (13, 'cash', 202500),
  (13, 'unapplied_payments', -202500),
  (14, 'unapplied_payments', 200000),
  (14, 'debtor_receivable', -200000),
  (15, 'reserve_held', 20000),
  (15, 'fee_income', -5000),
  (15, 'payouts_payable', -15000),
  (16, 'cash', -15000),
  (16, 'payouts_payable', 15000),
  (17, 'unapplied_payments', 2500),
  (17, 'payouts_payable', -2500),
  (18, 'cash', 200000),
  (18, 'unapplied_payments', -200000),
  (19, 'unapplied_payments', 200000),
  (19, 'debtor_receivable', -200000),
  (20, 'reserve_held', 20000),
  (20, 'fee_income', -5000),
  (20, 'payouts_payable', -15000),
  (21, 'debtor_receivable', 200000),
  (21, 'unapplied_payments', -200000),
  (21, 'fee_income', 5000),
  (21, 'reserve_held', -20000),
  (21, 'payouts_payable', 15000),
  (22, 'unapplied_payments', 200000),
  (22, 'cash', -200000),
  (23, 'cash', 160000),
  (23, 'unapplied_payments', -160000),
  (24, 'unapplied_payments', 160000),
  (24, 'debtor_receivable', -160000),
  (25, 'reserve_held', 15000),
  (25, 'carrier_charges', 25000),
  (25, 'debtor_receivable', -40000),
  (26, 'reserve_held', 5000),
  (26, 'fee_income', -5000),
  (27, 'reserve_held', 15000),
  (27, 'write_offs', 185000),
  (27, 'debtor_receivable', -200000),
  (28, 'reserve_held', 5000),
  (28, 'fee_income', -5000),
  (29, 'cash', 200000),
  (29, 'unapplied_payments', -200000),
  (30, 'debtor_receivable', 150000),
  (30, 'reserve_held', -15000),
  (30, 'carrier_charges', -25000),
  (30, 'payouts_payable', -110000),
  (31, 'fuel_balance', 31000),
  (31, 'card_processor_payable', -31000);
INSERT INTO payment_allocations (id, payment_id, kind, invoice_id, amount_cents, refund_reference, created_at) VALUES
  ('01a301ea-eee6-73c6-84f9-db0b4f90bec6', '01a301ea-eedb-74a9-a6eb-bee998a9dc92', 'invoice', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 200000, NULL, '2027-01-12 16:04:00+00'),
  ('01a301ea-ef46-72ad-972c-61c61406cdee', '01a301ea-eedb-74a9-a6eb-bee998a9dc92', 'credit', '01a301ea-e82b-757b-bcd8-64cfaf93fd88', 2500, NULL, '2027-01-12 16:04:00+00'),
  ('01a301ea-ef73-76ce-a80d-d2a055503ebc', '01a301ea-ef68-7307-8a73-f61cb28f3438', 'invoice', '01a301ea-ec72-7707-9e43-801debcf3d06', 200000, NULL, '2027-01-12 16:04:00+00'),
  ('01a301ea-efc0-73c0-9b1b-8554274f9064', '01a301ea-efba-75a5-98fd-fe5e0108a42d', 'invoice', '01a301ea-ec72-7707-9e43-801debcf3d06', 160000, NULL, '2027-01-12 16:04:00+00');
INSERT INTO submission_documents (submission_id, document_id) VALUES
  ('01a301ea-e86e-755c-b45b-26f910658334', '01a301ea-e5a3-7209-87dc-1cf853f21927'),
  ('01a301ea-e86e-755c-b45b-26f910658334', '01a301ea-e66f-77a2-96b5-7844c7967205'),
  ('01a301ea-ec90-774a-bce6-1d7721238fcc', '01a301ea-e932-7632-928e-d841c28e9b9a'),
  ('01a301ea-ec90-774a-bce6-1d7721238fcc', '01a301ea-ea21-77f2-a182-ea7fb53ff074'),
  ('01a301ea-ed0d-7102-a923-5192ab6c11f2', '01a301ea-ecd7-72ae-90f2-b220adda2b30'),
  ('01a301ea-ed0d-7102-a923-5192ab6c11f2', '01a301ea-ece5-7775-b84e-9d3ea4fdd127'),
  ('01a301ea-edb5-704d-a5e9-543be7f506aa', '01a301ea-ed65-72d1-bae4-ef18f5d71858'),
  ('01a301ea-edb5-704d-a5e9-543be7f506aa', '01a301ea-ed7b-71aa-9ee2-93e2de9947b0'),
  ('01a301ea-f310-7235-b5b0-b4e475a6ee6b', '01a301ea-f2ca-75c0-b5f4-013ccfa21cc7'),
  ('01a301ea-f310-7235-b5b0-b4e475a6ee6b', '01a301ea-f2e9-7204-8878-7e7ecb4d931e'),
  ('01a301ea-f3cc-7052-b406-9e283f65613e', '01a301ea-f378-717c-98f4-7e61e96603cd'),
  ('01a301ea-f3cc-7052-b406-9e283f65613e', '01a301ea-f391-736f-b8e1-6f262d1f8866');
INSERT INTO support_threads (id, carrier_id, user_id, last_message_at, waiting_since, read_sequence) VALUES
  ('01a301ea-f461-770e-a7c1-e7821dd60b9d', '01a301ea-d7ca-73f0-a0f8-20bbd5bd9fa5', '01a301ea-d789-77f2-b93b-d807148beb3e', '2027-01-12 16:07:00+00', '2027-01-12 16:07:00+00', 0);
INSERT INTO support_messages (id, thread_id, sequence, kind, staff_user_id, body, has_attachment, document_id, invoice_id, subject_id, subject, reference, resolved_at, created_at) OVERRIDING SYSTEM VALUE VALUES
  ('01a301ea-f463-72d5-8dad-b2e9c9dedba7', '01a301ea-f461-770e-a7c1-e7821dd60b9d', 1, 'text', NULL, '¿Cuándo llega el pago?', false, NULL, '01a301ea-ed95-72cb-8f48-262a5038e9a8', NULL, NULL, NULL, NULL, '2027-01-12 16:07:00+00');
SELECT setval('ach_trace_sequence', 4, true);
SELECT setval('audit_log_id_seq', 83, true);
SELECT setval('invoice_events_id_seq', 39, true);
SELECT setval('jobs_id_seq', 14, true);
SELECT setval('ledger_transactions_id_seq', 31, true);
SELECT setval('support_messages_sequence_seq', 1, true);
SELECT setval('support_reference_numbers', 1001, false);
