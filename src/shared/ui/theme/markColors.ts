/** The colors of marks on photos, equal in both themes and to MARK_COLORS in server/photos/marks.py. */
export const MARK_COLORS = { red: '#EF4444', yellow: '#FACC15', blue: '#38BDF8' };
