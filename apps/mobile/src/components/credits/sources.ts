export interface Source {
  name: string;
  terms: string;
  url: string;
}

export const PRODUCT_LISTS: Source[] = [
  {
    name: "Michigan Liquor Control Commission",
    terms: "Price book, a public record",
    url: "https://www.michigan.gov/lara",
  },
  {
    name: "Iowa Alcoholic Beverages Division",
    terms: "Iowa Liquor Products, under CC BY 4.0",
    url: "https://data.iowa.gov",
  },
  {
    name: "BC Liquor Distribution Branch",
    terms:
      "Contains information licensed under the Open Government Licence – British Columbia",
    url: "https://catalogue.data.gov.bc.ca",
  },
  {
    name: "Oregon Liquor and Cannabis Commission",
    terms: "Monthly pricing, a public record",
    url: "https://data.oregon.gov",
  },
  {
    name: "New York State Liquor Authority",
    terms: "Brand labels, from Open NY",
    url: "https://data.ny.gov",
  },
  {
    name: "Systembolaget",
    terms: "Sweden's former assortment file",
    url: "https://www.systembolaget.se",
  },
  {
    name: "Vinmonopolet",
    terms: "Norway's former product file",
    url: "https://www.vinmonopolet.no",
  },
];

export const BARCODE_LIST: Source = {
  name: "Open Food Facts",
  terms: "© Open Food Facts contributors, under the Open Database License",
  url: "https://world.openfoodfacts.org/data",
};

export const CITY_LIST: Source = {
  name: "GeoNames",
  terms: "The cities in Nearby, under CC BY 4.0",
  url: "https://www.geonames.org",
};
