import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { usePhoneStore } from './phoneStore';

/** The safe-area insets of a 390 × 844 phone with a notch and a home bar. */
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function StatusBarDrawing() {
  const { statusBarStyle, isAirplaneMode } = usePhoneStore();

  return (
    <div className={`status-bar status-bar-${statusBarStyle}`} aria-hidden>
      <svg width="40" height="16" fill="currentColor">
        <text y="13">9:41</text>
      </svg>
      <svg width="52" height="14" fill="currentColor">
        <path opacity={isAirplaneMode ? 0.25 : 1} d="M0 9h3v4H0zM5 7h3v6H5zM10 4h3v9h-3zM15 1h3v12h-3z" />
        <rect x="25.5" y="1.5" width="22" height="11" rx="3.5" fill="none" stroke="currentColor" opacity="0.5" />
        <rect x="27.5" y="3.5" width="15" height="7" rx="2" />
        <rect x="49" y="5" width="1.5" height="4" rx="0.75" opacity="0.5" />
      </svg>
    </div>
  );
}

/** Gives the app a phone's size and safe areas. In a narrow window it fills the window. */
export function PhoneFrame({ children }) {
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 390, height: 844 });

  function handleLayout({ nativeEvent: { layout } }) {
    setFrame({ x: 0, y: 0, width: layout.width, height: layout.height });
  }

  return (
    <main className="phone">
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={INSETS}>
          <View style={styles.display} onLayout={handleLayout}>
            {children}
          </View>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <StatusBarDrawing />
      <div className="home-bar" />
    </main>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1 },
});
