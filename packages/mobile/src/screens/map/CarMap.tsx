import type { Car, CarStatus, Position, RequestError } from '@fobless/shared';
import Satellite from 'lucide-react-native/icons/satellite';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import {
  findPosition,
  getRegion,
  getStraightRoute,
} from '../../helpers/mapGeometry';
import { useStatusPolling, useUserLocation } from '../../hooks/useMapTracking';
import { CommandButton } from '../commands/CommandButton';
import { DisabledReasons } from '../commands/DisabledReasons';
import { CarActivityRow } from './CarActivityRow';
import { CarHeading, WalkHeading } from './CarHeading';
import { MapLayout } from './MapLayout';
import { MapNotice } from './MapNotice';
import { CarMarker } from './markers';
import { WalkControls } from './WalkControls';

/** Outside a walk, the map zooms out to include the user only within this distance. */
const MAX_FRAMED_DISTANCE_METRES = 1000;

interface CarMapProps {
  car: Car;
  status: CarStatus;
}

interface LocatedCarMapProps extends CarMapProps {
  position: Position;
  pollError: RequestError | null;
}

function LocatedCarMap({
  car,
  status,
  position,
  pollError,
}: LocatedCarMapProps): ReactNode {
  const { t } = useTranslation();
  const { state: locationState, position: userPosition } = useUserLocation();
  const [isWalking, setIsWalking] = useState(false);
  const route = userPosition && getStraightRoute(userPosition, position);
  const isUserFramed =
    route && (isWalking || route.distanceMetres <= MAX_FRAMED_DISTANCE_METRES);

  return (
    <MapLayout
      target={{ id: 'car', position, label: car.name, content: <CarMarker /> }}
      userPosition={userPosition}
      region={getRegion(position, isUserFramed ? userPosition : undefined)}
      hasLine={isWalking}
    >
      {isWalking && route ? (
        <WalkHeading route={route} />
      ) : (
        <CarHeading car={car} position={position} route={route} />
      )}
      <CarActivityRow status={status} />
      <ConnectionBanner error={pollError} message={t('map.showingLastKnown')} />
      <WalkControls
        car={car}
        locationState={locationState}
        isWalking={isWalking}
        onChange={setIsWalking}
      />
    </MapLayout>
  );
}

/** Where the car is now. The phone's location is requested only once there is a position. */
export function CarMap({ car, status }: CarMapProps): ReactNode {
  const { t } = useTranslation();
  const pollError = useStatusPolling(car.id);
  const position = findPosition(status);
  return position ? (
    <LocatedCarMap
      car={car}
      status={status}
      position={position}
      pollError={pollError}
    />
  ) : (
    <MapNotice
      icon={Satellite}
      title={t('map.noPosition.title')}
      message={t('map.noPosition.message')}
    >
      <CommandButton car={car} type="hazards" variant="surface" />
      <DisabledReasons car={car} types={['hazards']} />
    </MapNotice>
  );
}
