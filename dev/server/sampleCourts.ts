import { importVenues } from '@dinkbook/server/src/courts/import/importVenues';
import { parseCourtFile } from '@dinkbook/server/src/courts/import/parseCourtFile';
import type { Database } from '@dinkbook/server/src/db/database';

// Invented venues and streets in real towns.
const SAMPLE_COURTS_CSV = `source_id,name,street,city,region,lat,lng,courts_count,indoor,booking_url
sample:1,Riverside Park,400 Heron Drive,Springfield,IL,39.8062,-89.6391,6,outdoor,
sample:2,Eastside Rec Center,2150 Prairie Avenue,Springfield,IL,39.7935,-89.6172,4,indoor,https://example.com/book/eastside
sample:3,The Dink House,88 Foundry Lane,Springfield,IL,39.7718,-89.6803,12,indoor,https://example.com/book/dink-house
sample:4,Maple Grove Park,915 Orchard Street,Springfield,IL,39.8231,-89.6688,2,outdoor,
sample:5,Lakeview Racquet Club,30 Marina Road,Springfield,IL,39.7342,-89.6115,10,both,https://example.com/book/lakeview
sample:6,,1200 Juniper Street,Springfield,IL,39.7867,-89.7124,,unknown,
sample:7,Sugar Creek Commons,55 Mill Road,Chatham,IL,39.6761,-89.7045,4,outdoor,
sample:8,Northfield Community Gym,610 Depot Street,Sherman,IL,39.8937,-89.6048,3,indoor,
sample:9,Ozark Paddle Yard,740 Quarry Avenue,Springfield,MO,37.2090,-93.2923,8,both,https://example.com/book/ozark
sample:10,Bluff Top Park,19 Lookout Road,Peoria,IL,40.7036,-89.5990,4,outdoor,
sample:11,Third Shot Warehouse,1420 Tannery Street,Chicago,IL,41.8925,-87.6634,14,indoor,https://example.com/book/third-shot
sample:12,Harbor Light Park,75 Breakwater Drive,Chicago,IL,41.9412,-87.6389,6,outdoor,
sample:13,Live Oak Pickleball Ranch,5200 Pecan Trail,Austin,TX,30.2411,-97.7835,16,both,https://example.com/book/live-oak
sample:14,Raincheck Paddle Club,310 Cannery Way,Seattle,WA,47.6568,-122.3712,7,indoor,https://example.com/book/raincheck
sample:15,Parc des Érables,240 Rue du Verger,Montréal,Quebec,45.5312,-73.5871,4,outdoor,
`;

/** Imports the sample courts. A second call changes nothing. */
export async function seedSampleCourts(database: Database): Promise<void> {
  const { venues } = parseCourtFile('sampleCourts.csv', Buffer.from(SAMPLE_COURTS_CSV));
  await importVenues(database, venues);
}
