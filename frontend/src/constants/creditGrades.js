/** Best first. A debtor's grade is one of these, or `unknown`. */
export const CREDIT_GRADES = ['A', 'B', 'C', 'D'];

export const GRADE_TONES = { A: 'success', B: 'info', C: 'warning', D: 'error', unknown: 'neutral' };
