import Button from '../../components/Button';
import { useIsOffline } from '../../store/connection';
import { joinLabel } from '../../utils/format';

/**
 * A card's button for one `title`, which its screen-reader label names. It is
 * disabled offline unless it `worksOffline`.
 */
function LendingButton({ label, title, worksOffline, ...buttonProps }) {
  const isOffline = useIsOffline();

  return (
    <Button
      isCompact
      label={label}
      aria-label={joinLabel([label, title.title])}
      isDisabled={isOffline && !worksOffline}
      {...buttonProps}
    />
  );
}

export default LendingButton;
