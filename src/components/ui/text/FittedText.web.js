// A browser has no `adjustsFontSizeToFit`, so the words are measured whenever they or their room change.
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

const WORDS = { display: 'inline-block', verticalAlign: 'top', height: '1lh', lineHeight: '1lh' };

function fit(words) {
  words.style.fontSize = '';
  // Glyphs do not narrow in exact proportion, so the first guess can be a little wide.
  for (let size = 1, tries = 0; tries < 4; tries += 1) {
    const room = words.parentElement.clientWidth;
    if (words.offsetWidth <= room) return;
    size *= (0.99 * room) / words.offsetWidth;
    words.style.fontSize = `${size}em`;
  }
}

export function FittedText({ children, style, ...props }) {
  const words = useRef(null);
  useLayoutEffect(() => {
    // It also reports once on being attached, after layout and before paint.
    const observer = new ResizeObserver(() => fit(words.current));
    observer.observe(words.current.parentElement.parentElement);
    return () => observer.disconnect();
  }, [children]);

  return (
    <AppText {...props} numberOfLines={1} style={[styles.line, style]}>
      <span ref={words} style={WORDS}>
        {children}
      </span>
    </AppText>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1, textOverflow: 'clip' } });
