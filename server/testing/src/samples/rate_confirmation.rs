use milecairn::money::format_cents;
use milecairn::pdf::{Canvas, Color, Frame, LETTER_SIZE, TextStyle};

use super::Shipment;
use super::form_parts::{
    BODY, BOLD, LEFT, RIGHT, SMALL, WIDTH, draw_box, draw_box_row, draw_signature, write_single_page,
};

const BRAND_COLORS: [Color; 4] =
    [Color(0x17, 0x60, 0x40), Color(0xA8, 0x4A, 0x12), Color(0x14, 0x4E, 0x7A), Color(0x6B, 0x24, 0x5E)];
const TERMS: &str = "Carrier must keep $100,000 cargo and $1,000,000 auto liability insurance in force. \
    Detention is paid at $40.00 per hour after two free hours, with in and out times signed on the BOL. \
    A late pickup or delivery may be fined $150.00. Truck ordered and not used pays $150.00. \
    Quick pay is available for a 3% fee; standard terms are net 30 from receipt of the signed BOL. \
    This load may not be re-brokered. Lumper receipts must be sent within 24 hours of delivery.";

/// A one-page PDF with text, as a broker's dispatch software prints it.
pub fn write_rate_confirmation(shipment: &Shipment) -> Vec<u8> {
    write_single_page("Rate confirmation", LETTER_SIZE, |canvas| {
        draw_letterhead(canvas, shipment);
        draw_stops(canvas, shipment);
        let terms_top = draw_charges(canvas, shipment, 336.0) + 16.0;
        draw_box(canvas, Frame::new(LEFT, terms_top, WIDTH, 74.0), "TERMS AND CONDITIONS", &[]);
        canvas.draw_paragraph(LEFT + 6.0, terms_top + 28.0, WIDTH - 12.0, TERMS, SMALL);
        let seed = shipment.calculate_seed();
        draw_signature(canvas, LEFT, terms_top + 136.0, "Broker representative", seed);
        draw_signature(canvas, 320.0, terms_top + 136.0, "Accepted for the carrier", seed + 5);
        canvas.draw_right_aligned_text(RIGHT, 764.0, "Page 1 of 1", SMALL);
    })
}

fn draw_letterhead(canvas: &mut Canvas, shipment: &Shipment) {
    let color = BRAND_COLORS[shipment.broker_name.len() % BRAND_COLORS.len()];
    canvas.fill_frame(Frame::new(LEFT, 40.0, 36.0, 36.0), color);
    for x in [LEFT + 9.0, LEFT + 19.0] {
        canvas.draw_polyline(&[(x, 49.0), (x + 8.0, 58.0), (x, 67.0)], 2.6, Color(255, 255, 255));
    }
    canvas.draw_text(LEFT + 46.0, 55.0, &shipment.broker_name, TextStyle::bold(16.0).with_color(color));
    let contact = format!("MC {}  |  Dispatch (800) 555-0142", shipment.broker_mc_number);
    canvas.draw_text(LEFT + 46.0, 72.0, &contact, BODY);
    canvas.draw_right_aligned_text(RIGHT, 55.0, "RATE CONFIRMATION", TextStyle::bold(13.0));
    canvas.draw_right_aligned_text(RIGHT, 72.0, &format!("Load # {}", shipment.load_ref), TextStyle::bold(11.0));
    canvas.fill_frame(Frame::new(LEFT, 86.0, WIDTH, 2.0), color);
}

fn draw_stops(canvas: &mut Canvas, shipment: &Shipment) {
    let freight = shipment.get_freight();
    let seed = shipment.calculate_seed();
    let carrier_mc_number = format!("MC {}", shipment.carrier_mc_number);
    draw_box_row(
        canvas,
        102.0,
        62.0,
        &[
            ("CARRIER", &[&shipment.carrier_name, &carrier_mc_number, "Driver must accept tracking"]),
            ("EQUIPMENT", &["53' dry van", "Clean, dry and odor free", "Two load straps"]),
        ],
    );
    draw_box_row(
        canvas,
        176.0,
        90.0,
        &[
            (
                "PICKUP",
                &[
                    freight.shipper,
                    "4100 Commerce Dr",
                    &shipment.origin,
                    &format!("{}, 08:00 to 14:00", shipment.format_pickup_date()),
                    &format!("Pickup # {seed}"),
                ],
            ),
            (
                "DELIVERY",
                &[
                    freight.consignee,
                    "875 Distribution Pkwy",
                    &shipment.destination,
                    &format!("{}, 09:30 appointment", shipment.format_delivery_date()),
                    &format!("PO # 45{seed}"),
                ],
            ),
        ],
    );
    draw_box_row(
        canvas,
        278.0,
        38.0,
        &[
            ("COMMODITY", &[freight.commodity]),
            ("PALLETS", &[&freight.pallet_count.to_string()]),
            ("WEIGHT", &[freight.weight]),
        ],
    );
}

/// Returns the bottom edge of the table.
fn draw_charges(canvas: &mut Canvas, shipment: &Shipment, top: f32) -> f32 {
    let extras = [
        ("Fuel surcharge", shipment.fuel_surcharge_cents),
        ("Lumper", shipment.lumper_cents),
        ("Detention", shipment.detention_cents),
    ];
    let linehaul_cents = extras.iter().fold(shipment.amount_cents, |left, (_, cents)| left.saturating_sub(*cents));
    let mut rows = vec![("Linehaul", linehaul_cents)];
    rows.extend(extras.into_iter().filter(|(_, cents)| *cents > 0));

    let height = 46.0 + rows.len() as f32 * 16.0;
    draw_box(canvas, Frame::new(LEFT, top, WIDTH, height), "CHARGES", &[]);
    for (index, (description, cents)) in rows.iter().enumerate() {
        let baseline = top + 29.0 + index as f32 * 16.0;
        canvas.draw_text(LEFT + 6.0, baseline, description, BODY);
        canvas.draw_right_aligned_text(RIGHT - 6.0, baseline, &format_cents(*cents), BODY);
    }
    let bottom = top + height;
    canvas.draw_polyline(&[(LEFT, bottom - 24.0), (RIGHT, bottom - 24.0)], 0.7, Color::INK);
    canvas.draw_text(LEFT + 6.0, bottom - 8.0, "Total carrier pay", BOLD);
    canvas.draw_right_aligned_text(
        RIGHT - 6.0,
        bottom - 8.0,
        &format_cents(shipment.amount_cents),
        TextStyle::bold(12.0),
    );
    bottom
}
