// The outline that text inputs and pickers share.
import { corner, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';

export const useBoxStyles = paletteStyles((palette) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.tight,
    paddingHorizontal: space.snug,
    borderRadius: corner.medium,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.brand },
  refused: { borderColor: palette.ink },
  content: { flex: 1, minWidth: 0, paddingVertical: space.snug },
  choice: { flexShrink: 1, paddingVertical: space.tight },
}));
