import { AppText } from './AppText';
import { Icon } from './Icon';
import { WrappingRow } from './Layout';
import { Tappable } from './Tappable';

export const TextLink = ({ label, icon, ...tappableProps }) => (
  <Tappable aria-label={label} {...tappableProps}>
    <WrappingRow gap="xs">
      <AppText variant="captionStrong" color="primaryText">
        {label}
      </AppText>
      {icon && <Icon name={icon} size={16} color="primaryText" />}
    </WrappingRow>
  </Tappable>
);
