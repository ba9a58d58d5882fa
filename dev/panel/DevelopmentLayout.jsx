import { useWindowDimensions } from 'react-native';
import './developmentLayout.css';

const MIN_WIDTH_FOR_PANEL = 820;

/** Shows the app at phone size beside `panel` in a wide window, and alone in a narrow one. */
export default function DevelopmentLayout({ panel, children }) {
  const hasPanel = useWindowDimensions().width >= MIN_WIDTH_FOR_PANEL;
  return (
    <div className={hasPanel ? 'development-layout wide' : 'development-layout'}>
      <main>{children}</main>
      {hasPanel && <aside aria-label="Development panel">{panel}</aside>}
    </div>
  );
}
