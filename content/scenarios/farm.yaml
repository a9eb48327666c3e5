# Crops and weather, shared by the simulation and the cooperative game. See docs/games.md.
# Money is in CFA francs. These are teaching examples, and no agronomist has checked them.
source: >-
  Estimates: all weather factors, price factors and chances. Fertiliser is 18,000 a subsidised
  50 kg bag (Agritorch 2023). Labour is an estimated 1,500 a day and includes the family's days.
references:
  - 'Agritorch (2023), La subvention des engrais au Togo. https://agritorch.tg/la-subvention-des-engrais-au-togo-un-veritable-soutien-au-secteur-agricole'
  - 'Nzaranews (2023), Les prix des semences certifiées revus à la hausse. https://nzaranews.com/togo-les-prix-des-semences-certifiees-revus-a-la-hausse'
  - 'Nzaranews (January 2023), Coup de froid sur la valeur de la tomate fraîche dans les Savanes. https://nzaranews.com/togo-coup-de-froid-sur-la-valeur-de-la-tomate-fraiche-dans-les-savanes'
  - 'Westaf Daily (October 2025), launch of the soybean campaign. https://westafdaily.com/afrique-de-l-ouest/2025/10/24/filire-soja-le-togo-lance-la-campagne-2025-2026-avec-lambition-de-stabiliser-les-revenus-des-producteurs'
  - 'allAfrica (2020), FertiTogo advice for Tône. https://fr.allafrica.com/stories/202006270272.html'

riskyBelow: 0.8

crops:
  - id: maize
    name: Maïs
    icon: maize
    hint: Il rapporte bien, mais il craint la soif et le vent.
    yieldKgPerHa: 2800
    pricePerKg: 170
    costsPerHa: { seed: 13000, fertiliser: 108000, tillage: 35000, labour: 112500, other: 30000 }
    weatherFactors: { good: 1.15, normal: 1, dry-spell: 0.7, drought: 0.55, flood: 0.7, storm: 0.6, pests: 0.65 }
    source: Seed at 650 a kg (Nzaranews 2023) and 6 bags. Yield, price, 75 days and the rest are estimates.
  - id: rice
    name: Riz de bas-fond
    icon: rice
    hint: Il aime la pluie et demande beaucoup de travail.
    yieldKgPerHa: 3500
    pricePerKg: 175
    costsPerHa: { seed: 22000, fertiliser: 108000, tillage: 60000, labour: 195000, other: 35000 }
    weatherFactors: { good: 1.2, normal: 1, dry-spell: 0.75, drought: 0.7, flood: 0.75, storm: 0.95, pests: 0.85 }
    source: Seed at 550 a kg (Nzaranews 2023) and 6 bags. Yield, price, 130 days and the rest are estimates.
  - id: soybean
    name: Soja
    icon: pod
    hint: Il coûte peu et nourrit le sol pour la culture suivante.
    isLegume: true
    yieldKgPerHa: 1400
    pricePerKg: 220
    costsPerHa: { seed: 37500, fertiliser: 18000, tillage: 35000, labour: 112500, other: 25000 }
    weatherFactors: { good: 1.15, normal: 1, dry-spell: 0.9, drought: 0.65, flood: 0.75, storm: 0.9, pests: 0.85 }
    source: >-
      Price is the 2025 floor (Westaf Daily) and seed is 750 a kg (Nzaranews 2023). Yield, 1 bag,
      75 days and the rest are estimates.
  - id: cowpea
    name: Niébé
    icon: bean
    hint: Ce haricot supporte le temps sec et nourrit le sol.
    isLegume: true
    yieldKgPerHa: 750
    pricePerKg: 400
    costsPerHa: { seed: 17000, fertiliser: 0, tillage: 35000, labour: 105000, other: 45000 }
    weatherFactors: { good: 1.1, normal: 1, dry-spell: 0.95, drought: 0.8, flood: 0.6, storm: 0.75, pests: 0.6 }
    source: Seed at 850 a kg (Nzaranews 2023). Yield, price, 70 days and the rest are estimates.
  - id: tomato
    name: Tomate
    icon: tomato
    hint: Gros gain sur peu de terre, mais son prix peut s’effondrer.
    yieldKgPerHa: 10000
    pricePerKg: 150
    costsPerHa: { seed: 60000, fertiliser: 126000, tillage: 60000, labour: 390000, other: 300000 }
    weatherFactors: { good: 1.2, normal: 1, dry-spell: 0.8, drought: 0.6, flood: 0.5, storm: 0.65, pests: 0.6 }
    glut:
      chance: 33
      pricePerKg: 70
      reason: Tout le monde a récolté la tomate en même temps, et son prix s’est effondré.
    source: >-
      Yield is FertiTogo's target (allAfrica 2020) and the glut price is worked out from Nzaranews
      (January 2023). The usual price, the chance of a glut, 260 days and the rest are estimates.

weathers:
  - id: good
    title: De très bonnes pluies
    story: La pluie tombe au bon moment. Tout le monde récolte beaucoup, alors les prix baissent un peu.
    picture: { name: games/weather-good, alt: Une femme lève les bras devant un beau champ mûr. }
    priceFactor: 0.9
    gainReason: Les pluies sont tombées au bon moment, et votre champ a donné plus que prévu.
    lossReason: La récolte est belle partout, alors les acheteurs ont payé moins cher.
  - id: normal
    title: Une saison normale
    story: Ni trop d’eau, ni trop peu. La récolte dépend de votre travail.
    picture: { name: games/weather-normal, alt: Un homme sarcle un champ bien vert. }
    priceFactor: 1
    gainReason: Le temps a été normal, et cette culture en a bien profité.
    lossReason: Le temps a été normal, mais cette culture demande mieux.
  - id: dry-spell
    title: Trois semaines sans pluie
    story: La pluie s’arrête en pleine saison. Les feuilles s’enroulent sous le soleil.
    picture: { name: games/weather-dry-spell, alt: Des plants qui ont soif sous un grand soleil. }
    priceFactor: 1.05
    gainReason: Votre culture a tenu sans pluie, et vous l’avez vendue un peu plus cher.
    lossReason: La pluie a manqué à la floraison, et une partie de la récolte est perdue.
  - id: drought
    title: La sécheresse
    story: La pluie ne revient pas et la terre se fend. Les récoltes sont rares, alors les prix montent.
    picture: { name: games/weather-drought, alt: Des plants secs sur une terre fendue. }
    priceFactor: 1.15
    gainReason: Votre culture a résisté à la sécheresse, et vous l’avez vendue cher.
    lossReason: La sécheresse a réduit la récolte, et la hausse du prix n’a pas tout rattrapé.
  - id: flood
    title: L’inondation
    story: La rivière déborde. L’eau reste plusieurs jours dans les champs.
    picture: { name: games/weather-flood, alt: Un champ couvert d’eau. }
    priceFactor: 1.05
    gainReason: Votre culture a supporté l’eau, et vous l’avez vendue un peu plus cher.
    lossReason: L’eau est restée trop longtemps dans le champ, et des plants ont pourri.
  - id: storm
    title: Un gros orage
    story: Le vent souffle fort toute la nuit. Les plantes hautes souffrent le plus.
    picture: { name: games/weather-storm, alt: Des plants couchés par le vent sous un ciel d’orage. }
    priceFactor: 1
    gainReason: Votre culture a tenu face au vent, et elle a profité de la pluie.
    lossReason: Le vent a couché des plants, et une partie de la récolte est perdue.
  - id: pests
    title: Une attaque de chenilles
    story: Le temps chaud fait sortir les chenilles. Elles passent de champ en champ.
    picture: { name: games/weather-pests, alt: Des chenilles mangent les feuilles et l’épi d’un pied de maïs. }
    priceFactor: 1.05
    gainReason: Les chenilles ont épargné votre culture, et vous l’avez vendue un peu plus cher.
    lossReason: Les chenilles ont mangé une partie de la récolte.

forecasts:
  - id: regular
    icon: partly-sunny
    text: La radio annonce des pluies régulières.
    chance: 44
    weatherChances: { good: 33, normal: 45, dry-spell: 6, storm: 4, pests: 12 }
  - id: dry
    icon: sunny
    text: La radio annonce peu de pluie.
    chance: 28
    weatherChances: { normal: 17, dry-spell: 38, drought: 38, pests: 7 }
  - id: wet
    icon: thunderstorm
    text: La radio annonce de fortes pluies et du vent.
    chance: 28
    weatherChances: { good: 16, normal: 12, flood: 34, storm: 38 }
