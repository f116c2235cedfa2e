/** How each of the 30 activities is named, drawn and explained. */
import type { ActivityCode } from '@nearlands/contract';
import type { IconName } from '../types/icon';

interface ActivityInfo {
  label: string;
  icon: IconName;
  generalDescription: string;
}

export const ACTIVITY_INFO: Record<ActivityCode, ActivityInfo> = {
  auto_touring: {
    label: 'Auto touring',
    icon: 'car-side',
    generalDescription: 'Scenic drives, byways and overlooks that you can enjoy by car.',
  },
  baseball: {
    label: 'Baseball',
    icon: 'baseball',
    generalDescription: 'Diamonds for baseball, softball and T-ball.',
  },
  basketball: {
    label: 'Basketball',
    icon: 'basketball',
    generalDescription: 'Full and half courts, indoors or out.',
  },
  bicycling: {
    label: 'Bicycling',
    icon: 'bike',
    generalDescription: 'Paved paths, park roads and mountain bike trails.',
  },
  bird_watching: {
    label: 'Bird watching',
    icon: 'bird',
    generalDescription: 'Wetlands, woods and flyways that are good for spotting birds.',
  },
  boating: {
    label: 'Boating',
    icon: 'sail-boat',
    generalDescription:
      'Motorboats, sailing, canoes, kayaks and rafts, with the ramps and marinas that serve them.',
  },
  camping: {
    label: 'Camping',
    icon: 'tent',
    generalDescription: 'A night outdoors, from drive-in campgrounds to backcountry sites.',
  },
  caving: {
    label: 'Caving',
    icon: 'flashlight',
    generalDescription: 'Caves and lava tubes, on a guided tour or on your own.',
  },
  climbing: {
    label: 'Climbing',
    icon: 'carabiner',
    generalDescription: 'Rock climbing, bouldering, canyoneering and mountaineering.',
  },
  disc_golf: {
    label: 'Disc golf',
    icon: 'disc',
    generalDescription: 'Courses with tee pads and baskets. Bring your own discs.',
  },
  dog_run: {
    label: 'Dog run',
    icon: 'dog-side',
    generalDescription: 'Areas set aside for dogs to play off the leash.',
  },
  fishing: {
    label: 'Fishing',
    icon: 'fish',
    generalDescription:
      'Lakes, rivers, piers and shores open to anglers. You usually need a state license.',
  },
  football_soccer: {
    label: 'Football / soccer',
    icon: 'soccer',
    generalDescription: 'Marked or multi-use fields for football and soccer.',
  },
  golfing: {
    label: 'Golfing',
    icon: 'golf',
    generalDescription: 'Public golf courses and driving ranges.',
  },
  hiking: {
    label: 'Hiking',
    icon: 'hiking',
    generalDescription: 'Trails on foot, from short nature walks to backpacking trips.',
  },
  historic_cultural: {
    label: 'Historic and cultural touring',
    icon: 'bank',
    generalDescription:
      'Historic buildings, battlefields, museums, rock art and other cultural sites.',
  },
  horseback_riding: {
    label: 'Horseback riding',
    icon: 'horse-human',
    generalDescription: 'Trails open to horses, whether you bring your own or join a guided ride.',
  },
  hunting: {
    label: 'Hunting',
    icon: 'bow-arrow',
    generalDescription: 'Land open to hunting in season. State licenses and local rules apply.',
  },
  off_highway_vehicle: {
    label: 'Off-highway vehicle use',
    icon: 'atv',
    generalDescription: 'Routes and open areas for four-wheel drives, ATVs and dirt bikes.',
  },
  picnicking: {
    label: 'Picnicking',
    icon: 'table-picnic',
    generalDescription: 'Tables, shelters and grills for a meal outside.',
  },
  playgrounds: {
    label: 'Playgrounds',
    icon: 'slide',
    generalDescription: 'Swings, slides and play structures for children.',
  },
  recreation_facility: {
    label: 'Recreation facility',
    icon: 'dumbbell',
    generalDescription: 'Recreation centers, gyms and community buildings.',
  },
  running_track: {
    label: 'Running track',
    icon: 'run-fast',
    generalDescription: 'Tracks and measured loops for running or walking laps.',
  },
  rving: {
    label: 'RVing',
    icon: 'rv-truck',
    generalDescription:
      'Campsites that take motorhomes and trailers. Hookups and length limits vary.',
  },
  skate_park: {
    label: 'Skate park',
    icon: 'skateboarding',
    generalDescription: 'Bowls, ramps and rails for skateboards, skates and scooters.',
  },
  tennis: {
    label: 'Tennis',
    icon: 'tennis',
    generalDescription: 'Public tennis courts, some with lights for evening play.',
  },
  volleyball: {
    label: 'Volleyball',
    icon: 'volleyball',
    generalDescription: 'Sand, grass and indoor volleyball courts.',
  },
  water_sports: {
    label: 'Water sports',
    icon: 'swim',
    generalDescription: 'Swimming, surfing, snorkeling, diving and water skiing.',
  },
  wildlife_watching: {
    label: 'Wildlife watching',
    icon: 'binoculars',
    generalDescription: 'Places to see wild animals in their habitat, from a safe distance.',
  },
  winter_sports: {
    label: 'Winter sports',
    icon: 'ski',
    generalDescription: 'Skiing, snowshoeing, sledding, skating and snowmobiling.',
  },
};
