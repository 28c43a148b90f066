use milecairn::money::format_cents;
use milecairn::pdf::{Color, Frame, TextStyle};

use super::Shipment;
use super::form_parts::{BODY, draw_barcode, draw_signature, write_single_page};

const LEFT: f32 = 20.0;
const RIGHT: f32 = 240.0;

/// A one-page PDF: the receipt for `shipment.lumper_cents`.
pub fn write_lumper_receipt(shipment: &Shipment) -> Vec<u8> {
    let freight = shipment.get_freight();
    let seed = shipment.calculate_seed();
    let rows = [
        ("Receipt", format!("R{seed}")),
        ("Date", shipment.format_delivery_date()),
        ("Site", freight.consignee.to_owned()),
        ("Carrier", shipment.carrier_name.clone()),
        ("Load", shipment.load_ref.clone()),
        ("Pallets", freight.pallet_count.to_string()),
    ];
    write_single_page("Lumper receipt", (260.0, 360.0), |canvas| {
        canvas.draw_text(LEFT, 38.0, "Dockside Unloading", TextStyle::bold(15.0));
        canvas.draw_text(LEFT, 54.0, "Lumper receipt", BODY);
        for (index, (label, value)) in rows.iter().enumerate() {
            let baseline = 86.0 + index as f32 * 17.0;
            canvas.draw_text(LEFT, baseline, label, BODY);
            canvas.draw_right_aligned_text(RIGHT, baseline, value, BODY);
        }
        canvas.draw_polyline(&[(LEFT, 186.0), (RIGHT, 186.0)], 0.7, Color::INK);
        canvas.draw_text(LEFT, 208.0, "PAID", TextStyle::bold(13.0));
        canvas.draw_right_aligned_text(RIGHT, 208.0, &format_cents(shipment.lumper_cents), TextStyle::bold(13.0));
        draw_signature(canvas, LEFT, 266.0, "Dock supervisor", seed);
        draw_barcode(canvas, Frame::new(LEFT, 302.0, RIGHT - LEFT, 30.0), seed);
    })
}
