use milecairn::pdf::{Canvas, Color, Frame, LETTER_SIZE, TextStyle};

use super::Shipment;
use super::form_parts::{
    BODY, BOLD, LEFT, PEN, RIGHT, SMALL, WIDTH, draw_barcode, draw_box_row, draw_signature, write_single_page,
};

const STAMP_INK: Color = Color(0xB0, 0x2A, 0x36);
const NOTICE: &str = "Received, subject to the rates and contracts agreed in writing between the carrier and the shipper, \
    the property described above in apparent good order, except as noted. The shipper certifies that the materials are \
    properly classified, packaged, marked and labeled, and are in proper condition for transportation.";

/// A one-page PDF, signed by all three parties and stamped by the consignee.
pub fn write_bill_of_lading(shipment: &Shipment) -> Vec<u8> {
    write_single_page("Bill of lading", LETTER_SIZE, |canvas| {
        let seed = shipment.calculate_seed();
        canvas.draw_text(LEFT, 60.0, "BILL OF LADING", TextStyle::bold(20.0));
        canvas.draw_text(
            LEFT,
            76.0,
            &format!("Straight, not negotiable. Date: {}", shipment.format_pickup_date()),
            BODY,
        );
        draw_barcode(canvas, Frame::new(RIGHT - 150.0, 40.0, 148.0, 26.0), seed);
        canvas.draw_right_aligned_text(RIGHT, 78.0, &format!("BOL # 00{seed}"), BOLD);
        draw_parties(canvas, shipment);
        draw_freight(canvas, shipment);
        canvas.draw_paragraph(LEFT, 496.0, WIDTH, NOTICE, SMALL);
        draw_signatures(canvas, shipment);
    })
}

fn draw_parties(canvas: &mut Canvas, shipment: &Shipment) {
    let freight = shipment.get_freight();
    let seed = shipment.calculate_seed();
    draw_box_row(
        canvas,
        92.0,
        66.0,
        &[
            ("SHIP FROM", &[freight.shipper, "4100 Commerce Dr", &shipment.origin]),
            ("CARRIER", &[&shipment.carrier_name, "Trailer 5318", &format!("Seal 7{seed}")]),
        ],
    );
    draw_box_row(
        canvas,
        158.0,
        66.0,
        &[
            ("SHIP TO", &[freight.consignee, "875 Distribution Pkwy", &shipment.destination]),
            ("REFERENCES", &[&format!("Load # {}", shipment.load_ref), &format!("PO # 45{seed}")]),
        ],
    );
    draw_box_row(
        canvas,
        224.0,
        54.0,
        &[
            ("THIRD PARTY FREIGHT CHARGES BILL TO", &[&shipment.broker_name, "Freight terms: third party"]),
            ("SPECIAL INSTRUCTIONS", &["Do not double stack", "Seal must be intact at delivery"]),
        ],
    );
}

fn draw_freight(canvas: &mut Canvas, shipment: &Shipment) {
    let freight = shipment.get_freight();
    draw_box_row(
        canvas,
        290.0,
        190.0,
        &[
            ("HANDLING UNITS", &[&format!("{} pallets", freight.pallet_count)]),
            ("DESCRIPTION", &[freight.commodity]),
            ("WEIGHT", &[freight.weight]),
            ("CLASS", &["70"]),
        ],
    );
    for row_index in 1..7 {
        let y = 302.0 + row_index as f32 * 25.0;
        canvas.draw_polyline(&[(LEFT, y), (RIGHT, y)], 0.4, Color::INK);
    }
    let count_note = format!("{} plts rec'd, seal intact", freight.pallet_count);
    canvas.draw_text(LEFT + 140.0, 370.0, &count_note, TextStyle::regular(10.0).with_color(PEN));
}

fn draw_signatures(canvas: &mut Canvas, shipment: &Shipment) {
    let freight = shipment.get_freight();
    let seed = shipment.calculate_seed();
    let (pickup_date, delivery_date) = (shipment.format_pickup_date(), shipment.format_delivery_date());
    draw_box_row(
        canvas,
        532.0,
        92.0,
        &[("SHIPPER SIGNATURE", &[]), ("DRIVER SIGNATURE", &[]), ("CONSIGNEE SIGNATURE", &[])],
    );
    let captions = [pickup_date.clone(), pickup_date, format!("{}, {delivery_date}", freight.receiver)];
    for (index, caption) in (0..).zip(&captions) {
        draw_signature(canvas, LEFT + 8.0 + index as f32 * WIDTH / 3.0, 600.0, caption, seed + index * 3);
    }

    let stamp = Frame::new(392.0, 644.0, 168.0, 66.0);
    canvas.stroke_frame(stamp, 1.8, STAMP_INK);
    canvas.draw_text(stamp.x + 12.0, stamp.y + 25.0, "RECEIVED", TextStyle::bold(18.0).with_color(STAMP_INK));
    canvas.draw_text(stamp.x + 12.0, stamp.y + 41.0, freight.consignee, BOLD.with_color(STAMP_INK));
    canvas.draw_text(
        stamp.x + 12.0,
        stamp.y + 55.0,
        &format!("{delivery_date}  In 09:20  Out 10:45"),
        BODY.with_color(STAMP_INK),
    );
}
