import { memo } from 'react';
import { colors } from '../constants/colors.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';

export default memo(function InfoRow({ icon, color = colors.muted, variant, children }) {
  return (
    <Row>
      <Icon name={icon} size={18} color={color} />
      <AppText color={color} variant={variant}>
        {children}
      </AppText>
    </Row>
  );
});
