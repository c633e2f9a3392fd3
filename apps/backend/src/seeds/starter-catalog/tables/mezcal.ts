// name | style | producer | country | region | ABV | age | popularity | tasting note
export const MEZCAL = `
Del Maguey Vida | joven | Del Maguey | MX | Oaxaca | 42 | | 91 | Roasted agave smoke with ginger and tropical fruit.
Del Maguey Chichicapa | joven | Del Maguey | MX | Oaxaca | | | 75 | Citrus, mint and almond with deep smoke.
Del Maguey Tobalá | joven | Del Maguey | MX | Oaxaca | | | 68 | Mango, flowers and cinnamon.
Del Maguey Pechuga | joven | Del Maguey | MX | Oaxaca | | | 65 | Savoury and fruity with basil and salt.
Montelobos Espadín | joven | Montelobos | MX | Oaxaca | 43.2 | | 80 | Green agave, damp earth and balanced smoke.
Ilegal Joven | joven | Ilegal | MX | Oaxaca | 40 | | 83 | Light smoke, green apple and eucalyptus.
Ilegal Reposado | reposado | Ilegal | MX | Oaxaca | 40 | | 73 | Caramelised pear, clove and soft smoke.
Ilegal Añejo | añejo | Ilegal | MX | Oaxaca | 40 | | 66 | Maple, dark chocolate and embers.
Casamigos Mezcal Joven | joven | Casamigos | MX | Oaxaca | 40 | | 76 | Mild smoke, mint and black pepper.
400 Conejos Joven | joven | 400 Conejos | MX | Oaxaca | | | 77 | Sweet agave and gentle wood smoke.
Monte Albán Mezcal | | Monte Albán | MX | Oaxaca | 40 | | 70 | Earthy smoke with herbs and pepper.
Banhez Ensamble | joven | Banhez | MX | Oaxaca | 42 | | 71 | Pineapple and banana with light smoke.
Mezcal Vago Elote | joven | Mezcal Vago | MX | Oaxaca | | | 71 | Toasted corn, honey and smoke.
Madre Mezcal Ensamble | joven | Madre Mezcal | MX | Oaxaca | 45 | | 70 | Sage, minerals and soft smoke.
El Silencio Espadín | joven | El Silencio | MX | Oaxaca | 43 | | 72 | Roasted fig, spice and charcoal.
Bozal Ensamble | joven | Bozal | MX | Oaxaca | 47 | | 70 | Herbs, citrus and mellow smoke.
Mezcal Unión Uno | joven | Mezcal Unión | MX | Oaxaca | 40 | | 71 | Sweet agave, citrus and mild smoke.
Dos Hombres Espadín | joven | Dos Hombres | MX | Oaxaca | 42 | | 75 | Apple, mango and wood smoke.
Los Siete Misterios Doba-Yej | joven | Los Siete Misterios | MX | Oaxaca | | | 67 | Floral agave, citrus and light smoke.
Alipús San Andrés | joven | Alipús | MX | Oaxaca | | | 66 | Floral and sweet with a peppery finish.
`;
