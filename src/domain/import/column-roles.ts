/**
 * The headers of each field in English, German, Spanish, French and Russian. When a file has
 * several, the earlier one wins. A header listed under two fields is settled by the column's values.
 */
export const FIELD_HEADERS = {
  name: `name, service name, subscription name, service, subscription, subscriptions, title, product,
    app, item, provider, vendor, merchant, company, payee, bill, expense, membership, what,
    description, dienst, abo, abonnement, bezeichnung, anbieter, vertrag, nombre, servicio,
    suscripción, concepto, proveedor, nom, libellé, fournisseur, название, наименование, сервис,
    подписка, услуга, имя`,
  nextRenewal: `next renewal, next payment, next renewal date, next payment date, renewal date,
    next billing date, next billing, next bill, next charge, next due, due date, due, renews,
    renews on, renewal, billing date, payment date, next date, next, expires, expiry, expiry date,
    expiration, expiration date, valid until, due day, billing day, payment day, day of month, date,
    billing, nächste zahlung, nächste abbuchung, fällig, fällig am, fälligkeit, verlängerung, datum,
    próximo pago, próximo cobro, renovación, fecha de renovación, fecha de pago, vencimiento, fecha,
    prochain paiement, prochain prélèvement, prochaine échéance, échéance, renouvellement,
    date de renouvellement, следующий платёж, следующее списание, дата списания, дата платежа,
    дата оплаты, дата продления, продление, дата`,
  cycle: `billing cycle, payment cycle, cycle, billing frequency, payment frequency, frequency,
    billing period, schedule, recurrence, interval, period, billing, billed, repeats, every, per,
    how often, term, renewal, renews, payment, plan, type, intervall, zahlungsintervall, turnus,
    rhythmus, zyklus, abrechnung, abrechnungszeitraum, häufigkeit, zahlweise, zahlungsweise,
    frecuencia, ciclo, periodicidad, periodo, facturación, fréquence, périodicité, période,
    facturation, периодичность, период, частота, цикл`,
  price: `price, cost, amount, fee, charge, costs, rate, payment, value, total, preis, kosten,
    betrag, beitrag, gebühr, precio, coste, costo, importe, monto, cuota, prix, coût, montant, tarif,
    цена, стоимость, сумма`,
  currency: 'currency, currency code, ccy, cur, curr, währung, moneda, divisa, devise, валюта',
  category: `category, categories, group, type, tag, tags, kategorie, categoría, catégorie,
    категория`,
  status: 'status, active, is active, state, aktiv, estado, activo, statut, état, actif, статус',
  isTrial: 'trial, is trial, free trial, probeabo, prueba, essai, пробный период',
  isCanceled: 'canceled, cancelled, inactive, paused, gekündigt, cancelado, résilié, отменена',
  trialEnd: `trial end, trial ends, trial end date, trial until, trial expiration, trial,
    free trial, testende, fin de prueba, fin d'essai, конец пробного периода`,
  startDate: `start date, start, started, since, first payment, signed up, beginn, startdatum,
    fecha de inicio, inicio, date de début, début, дата начала`,
  lastPayment: `last payment, last payment date, last paid, last billed, last billing date,
    last charged, letzte zahlung, último pago, dernier paiement, последний платёж`,
  canceledOn: `canceled on, cancelled on, canceled at, cancelled at, cancellation date, canceled,
    cancelled, gekündigt am, fecha de cancelación, date de résiliation, дата отмены`,
  cancelDeadline: `cancel by, cancel deadline, cancellation deadline, cancel before, deadline,
    kündigen bis, cancelar antes de, résilier avant, отменить до`,
  noticePeriod: `notice period, notice, notice days, cancellation notice days, kündigungsfrist,
    preaviso, préavis, срок уведомления`,
  reminderOffsets: 'reminder days, reminders, reminder, erinnerung, recordatorio, rappel',
  reminderTime: 'reminder time',
  paymentMethod: `payment method, paid with, paid via, card, payment, zahlungsart, zahlungsmethode,
    método de pago, forma de pago, moyen de paiement, mode de paiement, способ оплаты`,
  shareCount: 'shared between, share count, split between, people, personen, personas, personnes',
  cancelMethod: 'cancel method, cancellation method, how to cancel',
  cancelInfo: 'cancel details, cancellation details, cancel info',
  notes: `notes, note, comments, comment, remarks, memo, description, details, notizen, notiz,
    bemerkung, kommentar, notas, comentarios, remarques, commentaire, заметки, примечание,
    комментарий`,
  anchorDay: 'anchor day',
  deadlineAnchorDay: 'deadline anchor day',
  serviceId: 'catalog id',
  priceHistory: 'price history',
  payments: 'payment history',
} as const;

/** These columns are kept with the cancellation details, where the user needs them. */
export const CANCEL_INFO_HEADERS = `url, website, link, account, login, email, username,
  customer number, contract number, member number, minimum term end, kundennummer, vertragsnummer,
  webseite, konto, sitio web, cuenta, site web, compte, сайт, ссылка, аккаунт`;

export type ImportField = keyof typeof FIELD_HEADERS;

/** `price` and the roles that are not fields can have several columns. */
export type ColumnRole = ImportField | 'extraNotes' | 'extraCancelInfo' | 'ignored';
