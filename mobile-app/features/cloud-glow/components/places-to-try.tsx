import { Footnote } from '@/features/shared/components/footnote';
import { ListGroup } from '@/features/shared/components/list-group';
import { ListRow } from '@/features/shared/components/list-row';
import { useAppDispatch } from '@/features/shared/hooks/use-store';
import { searchGlow } from '../services/glow-service';
import { PLACES_TO_TRY } from '../utils/places-to-try';

export function PlacesToTry() {
  const dispatch = useAppDispatch();
  return (
    <>
      <Footnote>
        Search for a place to see a week’s chances of standing above the clouds, and of a glowing
        sunrise or sunset.
      </Footnote>
      <ListGroup title="Places to try">
        {PLACES_TO_TRY.map(({ name, description }) => (
          <ListRow
            key={name}
            icon="image-filter-hdr"
            title={name}
            description={description}
            onPress={() => void dispatch(searchGlow(name))}
          />
        ))}
      </ListGroup>
    </>
  );
}
