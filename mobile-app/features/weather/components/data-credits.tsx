import { LinkRow } from '@/features/shared/components/link-row';
import { ListGroup } from '@/features/shared/components/list-group';

export function DataCredits() {
  return (
    <ListGroup title="Sources">
      <LinkRow title="Weather data by Open-Meteo.com" url="https://open-meteo.com/" />
      <LinkRow title="Place names by GeoNames" url="https://www.geonames.org/" />
      <LinkRow title="Both under CC BY 4.0" url="https://creativecommons.org/licenses/by/4.0/" />
    </ListGroup>
  );
}
