id: environment
subjectId: science
title:
  en: Environment and Environmental Studies
  hi: पर्यावरण एवं पर्यावरण अध्ययन
topics:
  - id: ecology
    title:
      en: Ecology
      hi: पारिस्थितिकी
  - id: pollution-and-conservation
    title:
      en: Pollution and conservation
      hi: प्रदूषण एवं संरक्षण
  - id: plants-and-animals-around-us
    title:
      en: Plants and animals around us
      hi: आसपास के पौधे एवं जंतु
  - id: food-shelter-water-travel
    title:
      en: Food, shelter, water and travel
      hi: भोजन, आवास, जल एवं यात्रा
questions:
  - id: environment-001
    topicId: ecology
    level: easy
    en:
      stem: Which of these is a producer in a pond?
      options: [Green algae, Tadpole, Water beetle, Small fish]
      solution: Algae make their own food by photosynthesis. The animals depend on such producers, directly or indirectly.
    hi:
      stem: तालाब में इनमें से कौन उत्पादक है?
      options: [हरे शैवाल, टैडपोल, जल भृंग, छोटी मछली]
      solution: शैवाल प्रकाश संश्लेषण से अपना भोजन बनाते हैं। जंतु प्रत्यक्ष या परोक्ष रूप से इन्हीं उत्पादकों पर निर्भर हैं।
  - id: environment-002
    topicId: ecology
    level: easy
    en:
      stem: Which of these is an abiotic part of an ecosystem?
      options: [Sunlight, Grass, Bacteria, Earthworms]
      solution: Abiotic parts are non-living, such as light, water and temperature. Even the smallest microbes are biotic.
    hi:
      stem: इनमें से कौन पारितंत्र का अजैव घटक है?
      options: [धूप, घास, जीवाणु, केंचुए]
      solution: प्रकाश, जल और ताप जैसे निर्जीव घटक अजैव हैं। सबसे छोटे सूक्ष्मजीव भी जैव घटक हैं।
  - id: environment-003
    topicId: ecology
    level: easy
    en:
      stem: Fungi that break down fallen leaves act as
      options: [decomposers, producers, predators, pollinators]
      solution: They turn dead matter into simple substances. The nutrients return to the soil for plants to use.
    hi:
      stem: गिरी हुई पत्तियों को सड़ाने वाले कवक क्या कहलाते हैं?
      options: [अपघटक, उत्पादक, परभक्षी, परागणकर्ता]
      solution: ये मृत पदार्थ को सरल पदार्थों में तोड़ते हैं। इससे पोषक तत्व पौधों के लिए मिट्टी में लौटते हैं।
  - id: environment-004
    topicId: ecology
    level: easy
    en:
      stem: Which of these is a human-made ecosystem?
      options: [Wheat field, Rainforest, Coral reef, Mangrove swamp]
      solution: People sow, water and weed a field to maintain it. Gardens and aquariums are also artificial ecosystems.
    hi:
      stem: इनमें से कौन मानव-निर्मित पारितंत्र है?
      options: [गेहूँ का खेत, वर्षावन, प्रवाल भित्ति, मैंग्रोव दलदल]
      solution: खेत को मनुष्य बुआई, सिंचाई और निराई से बनाए रखता है। बगीचा और जलजीवशाला भी कृत्रिम पारितंत्र हैं।
  - id: environment-005
    topicId: ecology
    level: easy
    en:
      stem: Which of these animals is an omnivore?
      options: [Crow, Deer, Tiger, Rabbit]
      solution: A crow eats grain and fruit as well as insects and meat. Deer and rabbits are herbivores.
    hi:
      stem: इनमें से कौन सर्वाहारी है?
      options: [कौआ, हिरण, बाघ, खरगोश]
      solution: कौआ अनाज और फल के साथ कीट और मांस भी खाता है। हिरण और खरगोश शाकाहारी हैं।
  - id: environment-006
    topicId: ecology
    level: easy
    en:
      stem: The natural surroundings in which an organism lives are its
      options: [habitat, adaptation, population, food web]
      solution: A habitat supplies food, water and shelter. An adaptation is a feature that helps the organism to live there.
    hi:
      stem: जिस प्राकृतिक परिवेश में कोई जीव रहता है, वह उसका क्या कहलाता है?
      options: [आवास, अनुकूलन, समष्टि, खाद्य जाल]
      solution: आवास से भोजन, जल और आश्रय मिलता है। अनुकूलन वह लक्षण है जो जीव को वहाँ रहने में सहायता देता है।
  - id: environment-007
    topicId: pollution-and-conservation
    level: easy
    en:
      stem: The ozone layer shields us from
      options: [ultraviolet rays, infrared rays, radio waves, visible blue light]
      solution: Ozone absorbs most of the Sun’s harmful ultraviolet rays. These can cause skin cancer and cataract.
    hi:
      stem: ओजोन परत हमें किनसे बचाती है?
      options: [पराबैंगनी किरणें, अवरक्त किरणें, रेडियो तरंगें, दृश्य नीला प्रकाश]
      solution: ओजोन सूर्य की अधिकांश हानिकारक पराबैंगनी किरणें सोख लेती है। इनसे त्वचा कैंसर और मोतियाबिंद हो सकता है।
  - id: environment-008
    topicId: pollution-and-conservation
    level: easy
    en:
      stem: Which waste is biodegradable?
      options: [Vegetable peel, Polythene bag, Glass bottle, Aluminium foil]
      solution: Microbes break peels down into compost within weeks. The others stay in the soil for very long.
    hi:
      stem: कौन-सा कचरा जैव-निम्नीकरणीय है?
      options: [सब्जी के छिलके, पॉलिथीन की थैली, काँच की बोतल, ऐलुमिनियम की पन्नी]
      solution: सूक्ष्मजीव छिलकों को कुछ सप्ताह में खाद बना देते हैं। शेष वस्तुएँ मिट्टी में बहुत समय तक पड़ी रहती हैं।
  - id: environment-009
    topicId: pollution-and-conservation
    level: easy
    en:
      stem: Which is a renewable source of energy?
      options: [Wind, Coal, Petroleum, Natural gas]
      solution: Wind is continually renewed by the Sun’s heating. Fossil fuels take millions of years to form.
    hi:
      stem: ऊर्जा का नवीकरणीय स्रोत कौन-सा है?
      options: [पवन, कोयला, पेट्रोलियम, प्राकृतिक गैस]
      solution: सूर्य की गर्मी से पवन लगातार चलती रहती है। जीवाश्म ईंधन बनने में लाखों वर्ष लगते हैं।
  - id: environment-010
    topicId: pollution-and-conservation
    level: easy
    en:
      stem: The Chipko movement aimed to protect
      options: [forests, rivers, tigers, wetlands]
      solution: Villagers in present-day Uttarakhand hugged trees to stop their felling. Gaura Devi led the women of Reni village.
    hi:
      stem: चिपको आंदोलन किनकी रक्षा के लिए हुआ?
      options: [वन, नदियाँ, बाघ, आर्द्रभूमियाँ]
      solution: वर्तमान उत्तराखंड के ग्रामीणों ने कटाई रोकने के लिए पेड़ों को बाँहों में घेरा। रैणी गाँव की महिलाओं का नेतृत्व गौरा देवी ने किया।
  - id: environment-011
    topicId: pollution-and-conservation
    level: easy
    en:
      stem: Noise levels are measured in
      options: [decibels, hertz, lumens, becquerels]
      solution: The decibel scale measures sound level, and long exposure to loud noise harms hearing. Hertz measures frequency.
    hi:
      stem: शोर का स्तर किसमें मापा जाता है?
      options: [डेसिबल, हर्ट्ज, ल्यूमेन, बेकेरल]
      solution: डेसिबल ध्वनि का स्तर मापता है और लंबे समय का तेज शोर श्रवण शक्ति घटाता है। हर्ट्ज आवृत्ति का मात्रक है।
  - id: environment-012
    topicId: pollution-and-conservation
    level: easy
    en:
      stem: Meena washes an empty jam jar and stores spices in it. This is an example of
      options: [reusing, recycling, composting, refusing]
      solution: The jar serves again without being remade. Recycling would melt the glass to make something new.
    hi:
      stem: मीना जैम की खाली शीशी धोकर उसमें मसाले रखती है। यह किसका उदाहरण है?
      options: [पुनः उपयोग, पुनर्चक्रण, कंपोस्ट बनाना, उपयोग से इनकार]
      solution: शीशी बिना दोबारा बनाए फिर काम आती है। पुनर्चक्रण में काँच पिघलाकर नई वस्तु बनाई जाती।
  - id: environment-013
    topicId: plants-and-animals-around-us
    level: easy
    en:
      stem: In a prickly-pear cactus, which part is reduced to spines?
      options: [Leaves, Roots, Flowers, Fruits]
      solution: Spines lose far less water than broad leaves. The green stem makes food and stores water.
    hi:
      stem: नागफनी का कौन-सा भाग काँटों में बदल जाता है?
      options: [पत्तियाँ, जड़ें, फूल, फल]
      solution: चौड़ी पत्तियों की तुलना में काँटों से जल की हानि बहुत कम होती है। हरा तना भोजन बनाता और जल संचित करता है।
  - id: environment-014
    topicId: plants-and-animals-around-us
    level: easy
    en:
      stem: How does the tailorbird make a place for its eggs?
      options: [It joins leaves with fibre, It drills a hole in a tree trunk, It sticks mud to a wall, It digs into a river bank]
      solution: The tailorbird pierces leaves with its beak and draws fibre through the holes. It lays its eggs in the pouch.
    hi:
      stem: दर्जिन चिड़िया अंडों के लिए जगह कैसे बनाती है?
      options: [पत्तों को रेशों से जोड़कर, पेड़ के तने में छेद करके, दीवार पर मिट्टी चिपकाकर, नदी के किनारे बिल खोदकर]
      solution: दर्जिन चिड़िया चोंच से पत्तों में छेद कर रेशे पिरोती है। इसी थैली में वह अंडे देती है।
  - id: environment-015
    topicId: plants-and-animals-around-us
    level: easy
    en:
      stem: The hump of a camel mainly stores
      options: [fat, water, blood, starch]
      solution: The fat is used for energy when food is scarce. The belief that the hump holds water is mistaken.
    hi:
      stem: ऊँट के कूबड़ में मुख्यतः क्या संचित रहता है?
      options: [वसा, जल, रक्त, स्टार्च]
      solution: भोजन न मिलने पर यह वसा ऊर्जा देती है। कूबड़ में जल भरा होने की धारणा गलत है।
  - id: environment-016
    topicId: plants-and-animals-around-us
    level: easy
    en:
      stem: Which animal loosens the soil and enriches it with its castings?
      options: [Earthworm, Grasshopper, Leech, Centipede]
      solution: Its burrows let air and water reach the roots. It is therefore called the farmer’s friend.
    hi:
      stem: कौन-सा जीव मिट्टी को भुरभुरा करता है और अपने मल से उसे उपजाऊ बनाता है?
      options: [केंचुआ, टिड्डा, जोंक, कनखजूरा]
      solution: इसके बिलों से हवा और पानी जड़ों तक पहुँचते हैं। इसीलिए इसे किसान का मित्र कहते हैं।
  - id: environment-017
    topicId: plants-and-animals-around-us
    level: easy
    en:
      stem: Which tree has roots that hang from its branches and grow into pillars?
      options: [Banyan, Neem, Mango, Tamarind]
      solution: These prop roots reach the ground and support the heavy branches. One tree can thus spread over a wide area.
    hi:
      stem: किस पेड़ की शाखाओं से लटकती जड़ें खंभों जैसी बन जाती हैं?
      options: [बरगद, नीम, आम, इमली]
      solution: ये स्तंभ जड़ें भूमि तक पहुँचकर भारी शाखाओं को सहारा देती हैं। इससे एक ही पेड़ दूर तक फैल जाता है।
  - id: environment-018
    topicId: plants-and-animals-around-us
    level: easy
    en:
      stem: The commonest silkworm is reared on the leaves of
      options: [mulberry, eucalyptus, banana, tamarind]
      solution: The caterpillar eats mulberry leaves and then spins a cocoon of silk. Rearing silkworms is called sericulture.
    hi:
      stem: सबसे सामान्य रेशम कीट किसकी पत्तियों पर पाला जाता है?
      options: [शहतूत, यूकेलिप्टस, केला, इमली]
      solution: इल्ली शहतूत की पत्तियाँ खाकर रेशम का कोया बुनती है। रेशम कीट पालन को सेरीकल्चर कहते हैं।
  - id: environment-019
    topicId: food-shelter-water-travel
    level: easy
    en:
      stem: Houses on bamboo stilts best suit a place with
      options: [frequent floods, frequent dust storms, very little rain, hot and dry winds]
      solution: The raised floor stays above floodwater. Such houses are common in rural Assam.
    hi:
      stem: बाँस के खंभों पर बने घर कैसे स्थान के लिए सबसे उपयुक्त हैं?
      options: [जहाँ बाढ़ आती हो, जहाँ धूल भरी आँधी आती हो, जहाँ वर्षा बहुत कम हो, जहाँ लू चलती हो]
      solution: ऊँचा फर्श बाढ़ के पानी से ऊपर रहता है। असम के गाँवों में ऐसे घर आम हैं।
  - id: environment-020
    topicId: food-shelter-water-travel
    level: easy
    en:
      stem: Which vegetable that we eat is a root?
      options: [Radish, Cabbage, Brinjal, Cauliflower]
      solution: The radish is a swollen taproot that stores food. Cabbage is a bud of leaves and brinjal a fruit.
    hi:
      stem: खाई जाने वाली कौन-सी सब्जी जड़ है?
      options: [मूली, पत्तागोभी, बैंगन, फूलगोभी]
      solution: मूली भोजन संचित करने वाली फूली हुई मूसला जड़ है। पत्तागोभी पत्तियों की कली और बैंगन फल है।
  - id: environment-021
    topicId: food-shelter-water-travel
    level: easy
    en:
      stem: Which method best makes clear but germ-laden water safe to drink?
      options: [Boiling, Straining through cloth, Letting it settle, Cooling in a clay pot]
      solution: Boiling kills disease-causing microbes. Straining and settling mostly remove larger particles.
    hi:
      stem: साफ दिखने वाले, पर रोगाणुयुक्त जल को पीने योग्य बनाने की सबसे अच्छी विधि कौन-सी है?
      options: [उबालना, कपड़े से छानना, निथारना, मटके में ठंडा करना]
      solution: उबालने से रोग फैलाने वाले सूक्ष्मजीव मर जाते हैं। छानने और निथारने से मुख्यतः बड़े कण हटते हैं।
  - id: environment-022
    topicId: food-shelter-water-travel
    level: easy
    en:
      stem: The shikara is a boat associated with
      options: [Dal Lake, Chilika Lake, Sambhar Lake, Loktak Lake]
      solution: Shikaras carry people and goods on Srinagar’s Dal Lake. Larger houseboats there serve as lodgings.
    hi:
      stem: शिकारा नाव किस झील से जुड़ी है?
      options: [डल झील, चिल्का झील, साँभर झील, लोकटक झील]
      solution: श्रीनगर की डल झील में शिकारे सवारी और सामान ढोते हैं। वहाँ की बड़ी हाउसबोट ठहरने के काम आती हैं।
  - id: environment-023
    topicId: food-shelter-water-travel
    level: easy
    en:
      stem: Which fibre comes from the stem of a plant?
      options: [Jute, Cotton, Wool, Nylon]
      solution: Jute stems are soaked in water to loosen the fibre. Cotton grows on seeds.
    hi:
      stem: कौन-सा रेशा पौधे के तने से मिलता है?
      options: [जूट, कपास, ऊन, नायलॉन]
      solution: जूट के तनों को पानी में गलाकर रेशा अलग करते हैं। कपास का रेशा बीजों पर उगता है।
  - id: environment-024
    topicId: food-shelter-water-travel
    level: easy
    en:
      stem: A child stands facing the rising sun. Which direction is on her left?
      options: [North, South, West, South-east]
      solution: She faces east, so west is behind her. North is on her left and south on her right.
    hi:
      stem: एक बच्ची उगते सूरज की ओर मुँह करके खड़ी है। उसकी बाईं ओर कौन-सी दिशा है?
      options: [उत्तर, दक्षिण, पश्चिम, दक्षिण-पूर्व]
      solution: उसका मुँह पूर्व की ओर है, अतः पश्चिम पीछे है। उत्तर बाईं और दक्षिण दाईं ओर है।
  - id: environment-025
    topicId: ecology
    level: medium
    en:
      stem: In the chain grass → grasshopper → frog → snake, the frog is a
      options: [secondary consumer, primary consumer, tertiary consumer, primary producer]
      solution: The frog eats a herbivore, the primary consumer. It stands at the third trophic level.
    hi:
      stem: घास → टिड्डा → मेंढक → साँप शृंखला में मेंढक क्या है?
      options: [द्वितीयक उपभोक्ता, प्राथमिक उपभोक्ता, तृतीयक उपभोक्ता, प्राथमिक उत्पादक]
      solution: मेंढक प्राथमिक उपभोक्ता, अर्थात शाकाहारी, को खाता है। वह तीसरे पोषी स्तर पर है।
  - id: environment-026
    topicId: ecology
    level: medium
    en:
      stem: Which microbe fixes nitrogen in the root nodules of pulses?
      options: [Rhizobium, Lactobacillus, Rhizopus, Penicillium]
      solution: Rhizobium turns nitrogen from the air into a form that plants can use. Growing pulses thus enriches the soil.
    hi:
      stem: दलहनों की जड़ ग्रंथिकाओं में कौन-सा सूक्ष्मजीव नाइट्रोजन स्थिरीकरण करता है?
      options: [राइजोबियम, लैक्टोबैसिलस, राइजोपस, पेनिसिलियम]
      solution: राइजोबियम वायु की नाइट्रोजन को पौधों के उपयोग योग्य बनाता है। इसीलिए दलहन उगाने से मिट्टी उपजाऊ होती है।
  - id: environment-027
    topicId: ecology
    level: medium
    en:
      stem: A species found naturally in just one region is called
      options: [endemic, exotic, extinct, migratory]
      solution: The lion-tailed macaque, for example, is endemic to the Western Ghats. An exotic species is brought from elsewhere.
    hi:
      stem: प्राकृतिक रूप से केवल एक क्षेत्र में मिलने वाली प्रजाति क्या कहलाती है?
      options: [स्थानिक, विदेशज, विलुप्त, प्रवासी]
      solution: उदाहरण के लिए, सिंहपुच्छी मकाक पश्चिमी घाट का स्थानिक है। विदेशज प्रजाति बाहर से लाई गई होती है।
  - id: environment-028
    topicId: ecology
    level: medium
    en:
      stem: A lichen is a partnership between
      options: [an alga and a fungus, a moss and a fungus, an alga and a fern, a virus and a bacterium]
      solution: The alga makes food, and the fungus supplies water and shelter. Lichens vanish where the air is polluted.
    hi:
      stem: लाइकेन किनके बीच का सहजीवन है?
      options: [शैवाल और कवक, मॉस और कवक, शैवाल और फर्न, विषाणु और जीवाणु]
      solution: शैवाल भोजन बनाता है और कवक जल तथा आश्रय देता है। प्रदूषित वायु में लाइकेन लुप्त हो जाते हैं।
  - id: environment-029
    topicId: ecology
    level: medium
    en:
      stem: Why do mangrove trees send roots up out of the mud?
      options: [To take in air, To absorb rainwater, To trap insects, To store starch]
      solution: Waterlogged mud has little oxygen. These breathing roots, or pneumatophores, take it from the air.
    hi:
      stem: मैंग्रोव वृक्षों की जड़ें कीचड़ से ऊपर क्यों निकलती हैं?
      options: [वायु लेने के लिए, वर्षा जल सोखने के लिए, कीट पकड़ने के लिए, स्टार्च संचय के लिए]
      solution: जलमग्न कीचड़ में ऑक्सीजन बहुत कम होती है। ये श्वसन मूल उसे वायु से लेती हैं।
  - id: environment-030
    topicId: ecology
    level: medium
    en:
      stem: The months-long dormancy of some animals of polar regions is called
      options: [hibernation, aestivation, migration, camouflage]
      solution: Body processes slow down, which saves energy while food is scarce. A similar rest in summer is aestivation.
    hi:
      stem: ध्रुवीय क्षेत्रों के कुछ जंतुओं का महीनों तक निष्क्रिय पड़े रहना क्या कहलाता है?
      options: [शीतनिद्रा, ग्रीष्मनिद्रा, प्रवसन, छद्मावरण]
      solution: शीतनिद्रा (हाइबरनेशन) में शारीरिक क्रियाएँ धीमी होने से भोजन की कमी के दिनों में ऊर्जा बचती है। गर्मियों की ऐसी निष्क्रियता ग्रीष्मनिद्रा (एस्टिवेशन) है।
  - id: environment-031
    topicId: pollution-and-conservation
    level: medium
    en:
      stem: Acid rain is caused mainly by oxides of
      options: [sulphur and nitrogen, calcium and magnesium, iron and aluminium, sodium and potassium]
      solution: These gases form sulphuric and nitric acids in clouds. The rain damages crops, lakes and marble buildings.
    hi:
      stem: अम्ल वर्षा मुख्यतः किनके ऑक्साइडों से होती है?
      options: [सल्फर और नाइट्रोजन, कैल्सियम और मैग्नीशियम, लोहा और ऐलुमिनियम, सोडियम और पोटैशियम]
      solution: ये गैसें बादलों में सल्फ्यूरिक और नाइट्रिक अम्ल बनाती हैं। ऐसी वर्षा फसलों, झीलों और संगमरमर को क्षति पहुँचाती है।
  - id: environment-032
    topicId: pollution-and-conservation
    level: medium
    en:
      stem: Which gas makes it deadly to sleep with a coal stove burning in a closed room?
      options: [Carbon monoxide, Methane, Nitrous oxide, Hydrogen chloride]
      solution: Coal burning in little air gives this odourless gas. It binds to haemoglobin and stops the blood from carrying oxygen.
    hi:
      stem: बंद कमरे में कोयले की अँगीठी जलाकर सोना किस गैस के कारण जानलेवा है?
      options: [कार्बन मोनोऑक्साइड, मेथेन, नाइट्रस ऑक्साइड, हाइड्रोजन क्लोराइड]
      solution: कम वायु में कोयला जलने से यह गंधहीन गैस बनती है। यह हीमोग्लोबिन से जुड़कर रक्त में ऑक्सीजन का परिवहन रोकती है।
  - id: environment-033
    topicId: pollution-and-conservation
    level: medium
    en:
      stem: The Red Data Book lists
      options: [threatened species, polluted rivers, banned pesticides, earthquake-prone regions]
      solution: It records plants and animals at risk of extinction. The global Red List is kept by the IUCN.
    hi:
      stem: रेड डाटा बुक में किनकी सूची होती है?
      options: [संकटग्रस्त प्रजातियाँ, प्रदूषित नदियाँ, प्रतिबंधित कीटनाशक, भूकंप संभावित क्षेत्र]
      solution: इसमें विलुप्ति के खतरे वाले पौधे और जंतु दर्ज होते हैं। वैश्विक रेड लिस्ट IUCN तैयार करता है।
  - id: environment-034
    topicId: pollution-and-conservation
    level: medium
    en:
      stem: In which year was Project Tiger launched?
      options: [1973, 1986, 1992, 1965]
      solution: It began in 1973 with nine reserves, including Corbett. Project Elephant followed in 1992.
    hi:
      stem: बाघ परियोजना किस वर्ष आरंभ हुई?
      options: [1973, 1986, 1992, 1965]
      solution: यह 1973 में कॉर्बेट सहित नौ आरक्षित क्षेत्रों से आरंभ हुई। हाथी परियोजना 1992 में आई।
  - id: environment-035
    topicId: pollution-and-conservation
    level: medium
    en:
      stem: Amrita Devi and other Bishnoi villagers gave their lives to save which tree?
      options: [Khejri, Babul, Sal, Deodar]
      solution: Hundreds died protecting khejri trees near Jodhpur. The tree needs little water and gives edible pods.
    hi:
      stem: अमृता देवी और अन्य बिश्नोई ग्रामीणों ने किस वृक्ष को बचाने के लिए प्राण दिए?
      options: [खेजड़ी, बबूल, साल, देवदार]
      solution: जोधपुर के पास सैकड़ों लोगों ने खेजड़ी की रक्षा में प्राण दिए। यह वृक्ष कम पानी में उगता है और इसकी फलियाँ खाई जाती हैं।
  - id: environment-036
    topicId: pollution-and-conservation
    level: medium
    en:
      stem: Which of these is a greenhouse gas?
      options: [Methane, Nitrogen, Oxygen, Argon]
      solution: Methane absorbs heat radiated by the Earth. Paddy fields, cattle and landfills release it.
    hi:
      stem: इनमें से कौन ग्रीनहाउस गैस है?
      options: [मेथेन, नाइट्रोजन, ऑक्सीजन, आर्गन]
      solution: मेथेन पृथ्वी से निकलने वाली ऊष्मा सोखती है। यह धान के खेतों, मवेशियों और कचरे के ढेरों से निकलती है।
  - id: environment-037
    topicId: plants-and-animals-around-us
    level: medium
    en:
      stem: The pitcher plant traps insects mainly to obtain
      options: [nitrogen, water, carbon dioxide, sugar]
      solution: It is green and makes its own sugar, but it grows in nitrogen-poor soil. In India it is found in Meghalaya.
    hi:
      stem: घटपर्णी पौधा मुख्यतः क्या पाने के लिए कीट पकड़ता है?
      options: [नाइट्रोजन, जल, कार्बन डाइऑक्साइड, शर्करा]
      solution: यह हरा है और शर्करा स्वयं बनाता है, पर नाइट्रोजन की कमी वाली मिट्टी में उगता है। भारत में यह मेघालय में मिलता है।
  - id: environment-038
    topicId: plants-and-animals-around-us
    level: medium
    en:
      stem: An elephant herd is usually led by
      options: [the oldest female, the oldest male, the strongest young male, the youngest mother]
      solution: A herd is made up of related females and their young. Males leave it as they grow up.
    hi:
      stem: हाथियों के झुंड का नेतृत्व प्रायः कौन करता है?
      options: [सबसे बुजुर्ग हथिनी, सबसे बुजुर्ग नर, सबसे बलवान युवा नर, सबसे कम उम्र की माँ]
      solution: झुंड में संबंधी हथिनियाँ और उनके बच्चे होते हैं। नर बड़े होने पर झुंड छोड़ देते हैं।
  - id: environment-039
    topicId: plants-and-animals-around-us
    level: medium
    en:
      stem: Ants follow one another in a line mainly by sensing
      options: [a scent trail, a humming sound, the leader’s colour, warmth in the ground]
      solution: Ants mark their path with chemicals called pheromones. Wiping the trail scatters them for a while.
    hi:
      stem: चींटियाँ मुख्यतः किसे पहचानकर कतार में चलती हैं?
      options: [गंध की लकीर, भिनभिनाहट, अगुआ चींटी का रंग, भूमि की गर्माहट]
      solution: चींटियाँ रास्ते पर फेरोमोन नामक रसायन छोड़ती हैं। लकीर पोंछ देने पर वे कुछ देर भटकती हैं।
  - id: environment-040
    topicId: plants-and-animals-around-us
    level: medium
    en:
      stem: Which bird lays its eggs in the nest of a crow?
      options: [Koel, Myna, Barbet, Sunbird]
      solution: The koel builds no nest, and the crow raises its chicks. This is called brood parasitism.
    hi:
      stem: कौन-सा पक्षी कौए के घोंसले में अंडे देता है?
      options: [कोयल, मैना, बसंत गौरी, शक्करखोरा]
      solution: कोयल घोंसला नहीं बनाती और उसके बच्चों को कौआ पालता है। इसे नीड़ परजीविता कहते हैं।
  - id: environment-041
    topicId: plants-and-animals-around-us
    level: medium
    en:
      stem: The hooked fruits of Xanthium are dispersed mainly by
      options: [animals, wind, rainwater, bursting open]
      solution: The hooks cling to fur and clothes and are carried away. Similar burrs inspired the invention of Velcro.
    hi:
      stem: जैंथियम के काँटेदार फलों का प्रकीर्णन मुख्यतः कैसे होता है?
      options: [जंतुओं से, हवा से, वर्षा जल से, फल के फटने से]
      solution: इनके हुक बालों और कपड़ों में अटककर दूर पहुँच जाते हैं। ऐसे ही फलों से वेल्क्रो बनाने का विचार आया।
  - id: environment-042
    topicId: plants-and-animals-around-us
    level: medium
    en:
      stem: Which members of a beehive collect nectar?
      options: [Female workers, Male drones, Young queens, Full-grown larvae]
      solution: Workers gather nectar, build the comb and feed the young. The queen lays eggs, and drones do not forage.
    hi:
      stem: मधुमक्खी के छत्ते के कौन-से सदस्य फूलों का रस लाते हैं?
      options: [मादा श्रमिक, नर मक्खियाँ, युवा रानियाँ, विकसित लार्वा]
      solution: श्रमिक रस लाती हैं, छत्ता बनाती हैं और बच्चों को पालती हैं। रानी अंडे देती है और नर भोजन नहीं जुटाते।
  - id: environment-043
    topicId: food-shelter-water-travel
    level: medium
    en:
      stem: Dilute iodine solution turns a slice of potato blue-black. This shows the presence of
      options: [starch, protein, fat, common salt]
      solution: Iodine gives this colour with starch. Fat is detected by an oily patch on paper.
    hi:
      stem: तनु आयोडीन विलयन से आलू का टुकड़ा नीला-काला हो जाता है। यह किसकी उपस्थिति दर्शाता है?
      options: [मंड (स्टार्च), प्रोटीन, वसा, साधारण नमक]
      solution: आयोडीन मंड के साथ यह रंग देती है। वसा की पहचान कागज पर चिकने धब्बे से होती है।
  - id: environment-044
    topicId: food-shelter-water-travel
    level: medium
    en:
      stem: What is a baoli?
      options: [A stepwell, A grain store, A river ferry, A thatched hut]
      solution: Steps lead down to the water, whatever its level. Baolis served villagers and travellers in dry regions.
    hi:
      stem: बावड़ी क्या होती है?
      options: [सीढ़ीदार कुआँ, अनाज का भंडार, नदी की नाव, फूस की झोपड़ी]
      solution: पानी किसी भी स्तर पर हो, सीढ़ियाँ उस तक ले जाती हैं। सूखे क्षेत्रों में बावड़ियाँ ग्रामीणों और यात्रियों के काम आती थीं।
  - id: environment-045
    topicId: food-shelter-water-travel
    level: medium
    en:
      stem: Pashmina wool comes from a breed of
      options: [goat, sheep, yak, rabbit]
      solution: It is the fine undercoat of goats reared on the cold Changthang plateau of Ladakh. The shawls are woven in Kashmir.
    hi:
      stem: पश्मीना ऊन किस पशु की एक नस्ल से मिलती है?
      options: [बकरी, भेड़, याक, खरगोश]
      solution: यह लद्दाख के ठंडे चांगथांग पठार की बकरियों के महीन भीतरी बाल हैं। इनसे कश्मीर में शॉल बुनी जाती हैं।
  - id: environment-046
    topicId: food-shelter-water-travel
    level: medium
    en:
      stem: Boiled tapioca with fish curry is a traditional meal of
      options: [Kerala, Punjab, Rajasthan, Haryana]
      solution: Tapioca, called kappa, grows well in Kerala’s warm, wet climate. The long coast supplies the fish.
    hi:
      stem: उबला टैपिओका और मछली की करी कहाँ का पारंपरिक भोजन है?
      options: [केरल, पंजाब, राजस्थान, हरियाणा]
      solution: कप्पा कहलाने वाला टैपिओका केरल की गर्म, नम जलवायु में खूब उगता है। मछली वहाँ के लंबे तट से मिलती है।
  - id: environment-047
    topicId: food-shelter-water-travel
    level: medium
    en:
      stem: Why does water stay cool in an unglazed clay pot?
      options: [Water evaporates from its pores, Clay reflects all the sunlight, Clay dissolves and absorbs heat, Its round shape keeps warm air out]
      solution: Water seeps through tiny pores and takes heat away as it evaporates. The pot cools best in dry weather.
    hi:
      stem: मिट्टी के घड़े में पानी ठंडा क्यों रहता है?
      options: [छिद्रों से पानी वाष्पित होता है, मिट्टी सारी धूप लौटा देती है, मिट्टी घुलकर ऊष्मा सोखती है, गोल आकार गर्म हवा को रोकता है]
      solution: महीन छिद्रों से रिसा पानी वाष्प बनते समय ऊष्मा ले जाता है। सूखे मौसम में घड़ा सबसे अधिक ठंडक देता है।
  - id: environment-048
    topicId: food-shelter-water-travel
    level: medium
    en:
      stem: Why do houses in snowy hill regions often have sloping roofs?
      options: [To let snow slide off, To catch more wind, To dry grain on them, To keep the rooms cool]
      solution: Snow and rain run off before their weight can damage the roof. Flat roofs suit dry regions.
    hi:
      stem: बर्फीले पहाड़ी क्षेत्रों में घरों की छतें प्रायः ढलवाँ क्यों होती हैं?
      options: [ताकि बर्फ फिसल जाए, ताकि अधिक हवा लगे, ताकि उन पर अनाज सूखे, ताकि कमरे ठंडे रहें]
      solution: बर्फ और पानी छत पर बोझ बनने से पहले नीचे गिर जाते हैं। सपाट छतें सूखे क्षेत्रों के लिए उपयुक्त हैं।
  - id: environment-049
    topicId: ecology
    level: hard
    en:
      stem: The zone where a forest merges into grassland is an example of an
      options: [ecotone, ecotype, ecological niche, ecological pyramid]
      solution: An ecotone is a transition between two communities. It often has more species than either, which is called the edge effect.
    hi:
      stem: जहाँ वन और घास का मैदान मिलते हैं, वह क्षेत्र किसका उदाहरण है?
      options: [इकोटोन, इकोटाइप, पारिस्थितिक निकेत, पारिस्थितिक पिरामिड]
      solution: इकोटोन दो समुदायों के बीच का संक्रमण क्षेत्र है। इसमें प्रायः दोनों से अधिक प्रजातियाँ होती हैं, जिसे कोर प्रभाव कहते हैं।
  - id: environment-050
    topicId: ecology
    level: hard
    en:
      stem: An orchid grows on a mango branch without harming or helping the tree. This is
      options: [commensalism, mutualism, parasitism, competition]
      solution: One partner gains and the other is unaffected. In mutualism both gain.
    hi:
      stem: आम की शाखा पर उगा ऑर्किड पेड़ को न हानि पहुँचाता है, न लाभ। यह संबंध है—
      options: [सहभोजिता, सहोपकारिता, परजीविता, स्पर्धा]
      solution: इसमें एक को लाभ होता है और दूसरा अप्रभावित रहता है। सहोपकारिता में दोनों को लाभ होता है।
  - id: environment-051
    topicId: ecology
    level: hard
    en:
      stem: Which ecological pyramid is always upright?
      options: [Energy in any ecosystem, Biomass in the open sea, Numbers on a single tree, Numbers in a parasitic chain]
      solution: Some energy is lost as heat at every transfer, so each level gets less. Pyramids of biomass and numbers can be inverted.
    hi:
      stem: कौन-सा पारिस्थितिक पिरामिड सदा सीधा होता है?
      options: [किसी पारितंत्र में ऊर्जा का, खुले समुद्र में जैवभार का, एक वृक्ष पर संख्या का, परजीवी शृंखला में संख्या का]
      solution: हर स्थानांतरण में कुछ ऊर्जा ऊष्मा बनकर खो जाती है, अतः अगले स्तर को कम मिलती है। जैवभार और संख्या के पिरामिड उलटे हो सकते हैं।
  - id: environment-052
    topicId: ecology
    level: hard
    en:
      stem: Who introduced the term ‘ecosystem’ in a paper of 1935?
      options: [Arthur Tansley, Ernst Haeckel, Eugene Odum, Raymond Lindeman]
      solution: Tansley used it for organisms together with their physical surroundings. Haeckel had coined ‘ecology’.
    hi:
      stem: 1935 के एक शोधपत्र में ‘इकोसिस्टम’ शब्द किसने दिया?
      options: [आर्थर टांसले, अर्न्स्ट हेकेल, यूजीन ओडम, रेमंड लिंडमैन]
      solution: टांसले ने इसका प्रयोग जीवों और उनके भौतिक परिवेश के लिए किया। ‘इकोलॉजी’ शब्द हेकेल ने दिया था।
  - id: environment-053
    topicId: ecology
    level: hard
    en:
      stem: Which element’s natural cycle has almost no gaseous stage?
      options: [Phosphorus, Nitrogen, Carbon, Oxygen]
      solution: Phosphorus is stored in rocks and released by weathering. Its cycle is therefore called sedimentary.
    hi:
      stem: किस तत्व के प्राकृतिक चक्र में गैसीय अवस्था लगभग नहीं होती?
      options: [फॉस्फोरस, नाइट्रोजन, कार्बन, ऑक्सीजन]
      solution: फॉस्फोरस चट्टानों में संचित रहता है और अपक्षय से मुक्त होता है। इसलिए इसका चक्र अवसादी कहलाता है।
  - id: environment-054
    topicId: ecology
    level: hard
    en:
      stem: Corals bleach in unusually warm water because they
      options: [expel their partner algae, absorb too much salt, get coated with white sand, grow a thicker skeleton]
      solution: Algae called zooxanthellae give corals their colour and much of their food. Without them the white skeleton shows through.
    hi:
      stem: असामान्य गर्म जल में प्रवाल विरंजन होता है, क्योंकि प्रवाल—
      options: [सहजीवी शैवाल निकाल देते हैं, बहुत अधिक लवण सोख लेते हैं, सफेद रेत की परत से ढक जाते हैं, मोटा कंकाल बना लेते हैं]
      solution: जूजैंथेली शैवाल प्रवाल को रंग और अधिकांश भोजन देते हैं। उनके बिना सफेद कंकाल दिखने लगता है।
  - id: environment-055
    topicId: pollution-and-conservation
    level: hard
    en:
      stem: Minamata disease is caused by eating fish contaminated with
      options: [mercury, cadmium, arsenic, fluoride]
      solution: Methylmercury from factory waste damaged the nerves of people at Minamata in Japan. Cadmium causes itai-itai disease.
    hi:
      stem: मिनामाता रोग किससे संदूषित मछली खाने से होता है?
      options: [पारा, कैडमियम, आर्सेनिक, फ्लोराइड]
      solution: जापान के मिनामाता में कारखाने के अपशिष्ट के मेथिल मर्करी ने लोगों की तंत्रिकाओं को क्षति पहुँचाई। कैडमियम से इटाई-इटाई रोग होता है।
  - id: environment-056
    topicId: pollution-and-conservation
    level: hard
    en:
      stem: A high biochemical oxygen demand (BOD) in river water indicates
      options: [much organic waste, much dissolved oxygen, very few microbes, a high content of sand]
      solution: Microbes use up oxygen as they break down sewage. Little is then left for fish.
    hi:
      stem: नदी जल की उच्च जैव-रासायनिक ऑक्सीजन माँग (BOD) क्या दर्शाती है?
      options: [अधिक जैविक अपशिष्ट, अधिक घुली ऑक्सीजन, बहुत कम सूक्ष्मजीव, रेत की बहुत अधिक मात्रा]
      solution: मल-जल को तोड़ते समय सूक्ष्मजीव ऑक्सीजन खर्च करते हैं। फिर मछलियों के लिए बहुत कम ऑक्सीजन बचती है।
  - id: environment-057
    topicId: pollution-and-conservation
    level: hard
    en:
      stem: Which is an example of ex situ conservation?
      options: [Seed bank, National park, Sacred grove, Biosphere reserve]
      solution: Ex situ means away from the natural habitat, as in seed banks and zoos. The others protect species where they live.
    hi:
      stem: बाह्य-स्थाने (एक्स सीटू) संरक्षण का उदाहरण कौन-सा है?
      options: [बीज बैंक, राष्ट्रीय उद्यान, पवित्र उपवन, जैवमंडल आरक्षित क्षेत्र]
      solution: बाह्य-स्थाने संरक्षण प्राकृतिक आवास से बाहर होता है, जैसे बीज बैंक और चिड़ियाघर में। शेष तीनों आवास में ही रक्षा करते हैं।
  - id: environment-058
    topicId: pollution-and-conservation
    level: hard
    en:
      stem: Which veterinary drug caused the collapse of India’s vulture population?
      options: [Diclofenac, Meloxicam, Penicillin, Albendazole]
      solution: Vultures that fed on treated cattle died of kidney failure. India banned its veterinary use in 2006.
    hi:
      stem: पशुओं की किस दवा से भारत में गिद्धों की संख्या तेजी से घटी?
      options: [डाइक्लोफेनाक, मेलॉक्सिकैम, पेनिसिलिन, एल्बेंडाजोल]
      solution: उपचारित मवेशियों के शव खाने वाले गिद्ध वृक्क खराब होने से मरे। भारत ने 2006 में पशुओं में इसके उपयोग पर रोक लगाई।
  - id: environment-059
    topicId: pollution-and-conservation
    level: hard
    en:
      stem: Which of these is a secondary air pollutant?
      options: [Ground-level ozone, Carbon monoxide, Fly ash from coal, Soot from diesel engines]
      solution: Ozone forms in the air when sunlight acts on nitrogen oxides and hydrocarbons. The others come straight from their sources.
    hi:
      stem: इनमें से कौन द्वितीयक वायु प्रदूषक है?
      options: [धरातलीय ओजोन, कार्बन मोनोऑक्साइड, कोयले की उड़न राख, डीजल इंजन की कालिख]
      solution: धूप में नाइट्रोजन ऑक्साइडों और हाइड्रोकार्बनों से वायु में ही ओजोन बनती है। शेष सीधे स्रोत से निकलते हैं।
  - id: environment-060
    topicId: pollution-and-conservation
    level: hard
    en:
      stem: Blue baby syndrome is linked to an excess of what in drinking water?
      options: [Nitrate, Fluoride, Chloride, Sulphate]
      solution: Nitrate from fertilisers reduces the ability of an infant’s blood to carry oxygen. Excess fluoride damages teeth and bones.
    hi:
      stem: ब्लू बेबी सिंड्रोम पेयजल में किसकी अधिकता से जुड़ा है?
      options: [नाइट्रेट, फ्लोराइड, क्लोराइड, सल्फेट]
      solution: उर्वरकों का नाइट्रेट शिशु के रक्त की ऑक्सीजन वहन क्षमता घटाता है। अधिक फ्लोराइड दाँतों और हड्डियों को खराब करता है।
  - id: environment-061
    topicId: plants-and-animals-around-us
    level: hard
    en:
      stem: Which of these snakes is not venomous?
      options: [Indian rock python, Common krait, Russell’s viper, Saw-scaled viper]
      solution: The python kills by squeezing its prey. The krait, these two vipers and the cobra cause most snakebite deaths in India.
    hi:
      stem: इनमें से कौन-सा साँप विषैला नहीं है?
      options: [अजगर, करैत, दुबोइया (रसेल वाइपर), अफई (सॉ-स्केल्ड वाइपर)]
      solution: अजगर शिकार को जकड़कर मारता है। भारत में सर्पदंश से अधिकांश मौतें करैत, इन दोनों वाइपरों और नाग से होती हैं।
  - id: environment-062
    topicId: plants-and-animals-around-us
    level: hard
    en:
      stem: A plant has leaves with parallel veins. It most likely also has
      options: [fibrous roots and one cotyledon, a taproot and one cotyledon, fibrous roots and two cotyledons, a taproot and two cotyledons]
      solution: These features go together in monocots such as wheat and maize. Gram has net-like veins, a taproot and two cotyledons.
    hi:
      stem: एक पौधे की पत्तियों में समांतर शिराएँ हैं। उसमें संभवतः और क्या होगा?
      options: [रेशेदार जड़ और एक बीजपत्र, मूसला जड़ और एक बीजपत्र, रेशेदार जड़ और दो बीजपत्र, मूसला जड़ और दो बीजपत्र]
      solution: गेहूँ और मक्का जैसे एकबीजपत्री पौधों में ये लक्षण साथ मिलते हैं। चने में जालिकावत शिराएँ, मूसला जड़ और दो बीजपत्र होते हैं।
  - id: environment-063
    topicId: plants-and-animals-around-us
    level: hard
    en:
      stem: An elephant’s tusks are enlarged
      options: [incisors, canines, molars, premolars]
      solution: Tusks are upper incisors that grow throughout life. The tusks of a wild boar are canines.
    hi:
      stem: हाथी के बाहर निकले दाँत किस प्रकार के बढ़े हुए दाँत हैं?
      options: [कृंतक, रदनक, चर्वणक, अग्रचर्वणक]
      solution: ये ऊपरी कृंतक हैं, जो जीवन भर बढ़ते हैं। जंगली सूअर के बाहर निकले दाँत रदनक होते हैं।
  - id: environment-064
    topicId: plants-and-animals-around-us
    level: hard
    en:
      stem: Which plant sprouts new plantlets along the edges of its leaves?
      options: [Bryophyllum, Sugarcane, Rose, Bougainvillea]
      solution: Buds in the leaf notches take root on moist soil. The other three are grown from stem cuttings.
    hi:
      stem: किस पौधे की पत्तियों के किनारों से नए पौधे निकलते हैं?
      options: [पत्थरचट्टा, गन्ना, गुलाब, बोगनविलिया]
      solution: पत्ती के खाँचों की कलिकाएँ नम मिट्टी पर जड़ पकड़ लेती हैं। शेष तीनों तने की कलम से उगाए जाते हैं।
  - id: environment-065
    topicId: plants-and-animals-around-us
    level: hard
    en:
      stem: What does a snake mainly do by flicking its tongue?
      options: [Picks up smells, Hears faint sounds, Sprays its venom, Cools its body]
      solution: The tongue carries scent particles to an organ in the roof of the mouth. Venom is delivered through fangs.
    hi:
      stem: साँप जीभ लपलपाकर मुख्यतः क्या करता है?
      options: [गंध पहचानता है, धीमी ध्वनि सुनता है, विष छिड़कता है, शरीर ठंडा करता है]
      solution: जीभ गंध के कणों को तालु के एक अंग तक पहुँचाती है। विष विषदंतों से निकलता है।
  - id: environment-066
    topicId: plants-and-animals-around-us
    level: hard
    en:
      stem: Which plant has almost no chlorophyll and draws its food from a host?
      options: [Cuscuta, Money plant, Sundew, Water hyacinth]
      solution: Cuscuta, or amarbel, twines round a host and sinks suckers into it. The money plant climbs but makes its own food.
    hi:
      stem: किस पौधे में क्लोरोफिल लगभग नहीं होता और वह परपोषी से भोजन लेता है?
      options: [अमरबेल, मनी प्लांट, ड्रोसेरा, जलकुंभी]
      solution: अमरबेल परपोषी से लिपटकर उसमें चूषकांग धँसा देती है। मनी प्लांट चढ़ता है, पर भोजन स्वयं बनाता है।
  - id: environment-067
    topicId: food-shelter-water-travel
    level: hard
    en:
      stem: What is the rebo of the Changpa people?
      options: [A tent of yak hair, A pen for their goats, A long woollen coat, A drink of butter tea]
      solution: The nomadic Changpa weave yak hair into strips and stitch them into a tent. It can be packed up when the herd moves.
    hi:
      stem: चांगपा लोगों का ‘रेबो’ क्या है?
      options: [याक के बालों का तंबू, बकरियों को रखने का बाड़ा, लंबा ऊनी कोट, मक्खन वाली चाय]
      solution: घुमंतू चांगपा याक के बालों की पट्टियाँ बुनकर तंबू सिलते हैं। पशुओं के साथ आगे बढ़ते समय इसे समेट लिया जाता है।
  - id: environment-068
    topicId: food-shelter-water-travel
    level: hard
    en:
      stem: Kuhls, channels that carry stream water to hillside fields, are traditional in
      options: [Himachal Pradesh, Madhya Pradesh, Andhra Pradesh, West Bengal]
      solution: Kuhls run by gravity and are maintained by the villages that share them. They are common in Kangra.
    hi:
      stem: पहाड़ी धाराओं का जल खेतों तक ले जाने वाली ‘कुल्ह’ कहाँ की पारंपरिक व्यवस्था है?
      options: [हिमाचल प्रदेश, मध्य प्रदेश, आंध्र प्रदेश, पश्चिम बंगाल]
      solution: कुल्ह में पानी ढलान से बहता है और साझेदार गाँव इसकी देखभाल करते हैं। ये कांगड़ा में आम हैं।
  - id: environment-069
    topicId: food-shelter-water-travel
    level: hard
    en:
      stem: Which of these foods was brought to India from the Americas?
      options: [Chilli, Black pepper, Mango, Brinjal]
      solution: Portuguese traders brought the chilli, and the potato and tomato are also American in origin. Black pepper is native to India.
    hi:
      stem: इनमें से कौन-सी खाद्य वस्तु अमेरिकी महाद्वीपों से भारत आई?
      options: [हरी मिर्च, काली मिर्च, आम, बैंगन]
      solution: मिर्च पुर्तगाली व्यापारी लाए, और आलू तथा टमाटर भी मूलतः अमेरिकी हैं। काली मिर्च भारत की देशज है।
  - id: environment-070
    topicId: food-shelter-water-travel
    level: hard
    en:
      stem: An egg sinks in plain water but floats after much salt is stirred in. Why?
      options: [The water becomes denser, The egg becomes lighter, The water becomes warmer, The eggshell fills with air]
      solution: Dissolved salt makes the water denser than the egg. People float easily in the Dead Sea for the same reason.
    hi:
      stem: अंडा सादे पानी में डूबता है, पर बहुत-सा नमक घोलने पर तैरने लगता है। क्यों?
      options: [पानी का घनत्व बढ़ जाता है, अंडा हल्का हो जाता है, पानी गर्म हो जाता है, अंडे के छिलके में हवा भर जाती है]
      solution: घुला नमक पानी का घनत्व अंडे से अधिक कर देता है। इसी कारण लोग मृत सागर में आसानी से तैरते हैं।
  - id: environment-071
    topicId: food-shelter-water-travel
    level: hard
    en:
      stem: Why is the dough for bhatura left in a warm place before frying?
      options: [Microbes release carbon dioxide in it, Its starch absorbs oxygen from the air, Its water turns into trapped steam, Its salt breaks down and releases chlorine]
      solution: Microbes from curd or yeast ferment the sugars faster in warmth. The gas bubbles make the dough rise.
    hi:
      stem: भटूरे का आटा तलने से पहले गर्म स्थान पर क्यों रखा जाता है?
      options: [सूक्ष्मजीव उसमें कार्बन डाइऑक्साइड छोड़ते हैं, उसका स्टार्च वायु से ऑक्सीजन सोख लेता है, उसका पानी भाप बनकर भीतर रुक जाता है, उसका नमक टूटकर क्लोरीन छोड़ता है]
      solution: दही या खमीर के सूक्ष्मजीव गर्मी में शर्करा का किण्वन तेजी से करते हैं। गैस के बुलबुलों से आटा फूलता है।
  - id: environment-072
    topicId: food-shelter-water-travel
    level: hard
    en:
      stem: Why is alum stirred into muddy water?
      options: [To clump fine particles so they settle, To remove all the salts dissolved in it, To add minerals that improve its taste, To raise the amount of oxygen in it]
      solution: Alum makes suspended clay gather into heavier lumps. The clear water above must still be disinfected.
    hi:
      stem: गँदले पानी में फिटकरी क्यों घुमाई जाती है?
      options: [ताकि महीन कण जुड़कर बैठ जाएँ, ताकि सारे घुले लवण निकल जाएँ, ताकि स्वाद बढ़ाने वाले खनिज मिलें, ताकि उसमें ऑक्सीजन बढ़ जाए]
      solution: फिटकरी से तैरती मिट्टी के कण भारी गुच्छे बनाते हैं। ऊपर के साफ पानी को फिर भी रोगाणुमुक्त करना पड़ता है।
  - id: environment-073
    topicId: ecology
    level: advanced
    en:
      stem: In the chain plants → insects → frogs → snakes, the snakes receive 5 J. By the ten per cent law, how much energy did the plants hold?
      options: [5000 J, 500 J, 50000 J, 50 J]
      solution: Each level passes on a tenth of its energy. Going back, frogs had 50 J, insects 500 J and plants 5000 J.
    hi:
      stem: पौधे → कीट → मेंढक → साँप शृंखला में साँपों को 5 J ऊर्जा मिलती है। दस प्रतिशत नियम से पौधों में कितनी ऊर्जा थी?
      options: [5000 J, 500 J, 50000 J, 50 J]
      solution: हर स्तर अपनी ऊर्जा का दसवाँ भाग आगे देता है। अतः मेंढकों में 50 J, कीटों में 500 J और पौधों में 5000 J थी।
  - id: environment-074
    topicId: ecology
    level: advanced
    en:
      stem: "Arrange these stages of succession on bare rock.\nP. Grasses\nQ. Shrubs\nR. Lichens\nS. Mosses"
      options: [R–S–P–Q, R–P–S–Q, S–R–Q–P, S–Q–R–P]
      solution: Lichens weather the rock and begin to form soil, in which mosses settle. Deeper soil then supports grasses, shrubs and finally trees.
    hi:
      stem: "नंगी चट्टान पर अनुक्रमण के चरणों को क्रम में रखिए।\nP. घास\nQ. झाड़ियाँ\nR. लाइकेन\nS. मॉस"
      options: [R–S–P–Q, R–P–S–Q, S–R–Q–P, S–Q–R–P]
      solution: लाइकेन चट्टान का अपक्षय कर मिट्टी बनाते हैं, जिसमें मॉस उगती है। मिट्टी गहरी होने पर घास, झाड़ियाँ और अंत में वृक्ष आते हैं।
  - id: environment-075
    topicId: ecology
    level: advanced
    en:
      stem: "Which of these statements about an ecosystem is or are correct?\nI. Energy flows in one direction.\nII. Nutrients are used again and again.\nIII. A species can occupy only one trophic level."
      options: [I and II only, II only, II and III only, All three]
      solution: Energy leaves as heat, whereas nutrients cycle. A sparrow feeds at one level when eating seeds and at another when eating insects.
    hi:
      stem: "पारितंत्र के बारे में कौन-सा/से कथन सही है/हैं?\nI. ऊर्जा का प्रवाह एक दिशा में होता है।\nII. पोषक तत्व बार-बार उपयोग होते हैं।\nIII. एक प्रजाति केवल एक पोषी स्तर पर हो सकती है।"
      options: [केवल I और II, केवल II, केवल II और III, तीनों]
      solution: ऊर्जा ऊष्मा बनकर निकल जाती है, जबकि पोषक तत्वों का चक्र चलता है। गौरैया बीज खाते समय एक और कीट खाते समय दूसरे स्तर पर होती है।
  - id: environment-076
    topicId: ecology
    level: advanced
    en:
      stem: In the chain wheat → rats → snakes → hawks, most snakes are killed. What is the likeliest early result?
      options: [More rats and less wheat, Fewer rats and more wheat, More rats and more wheat, Fewer rats and more hawks]
      solution: With their predator gone, rats multiply and eat more of the crop. Hawks in this chain lose their food.
    hi:
      stem: गेहूँ → चूहे → साँप → बाज शृंखला में अधिकांश साँप मार दिए जाते हैं। आरंभिक परिणाम संभवतः क्या होगा?
      options: [चूहे बढ़ेंगे और गेहूँ घटेगा, चूहे घटेंगे और गेहूँ बढ़ेगा, चूहे और गेहूँ दोनों बढ़ेंगे, चूहे घटेंगे और बाज बढ़ेंगे]
      solution: परभक्षी न रहने पर चूहे बढ़कर अधिक फसल खाएँगे। इस शृंखला के बाजों का भोजन घट जाएगा।
  - id: environment-077
    topicId: ecology
    level: advanced
    en:
      stem: "Arrange these from the smallest level of organisation to the largest.\nP. Ecosystem\nQ. Biome\nR. Population\nS. Community"
      options: [R–S–P–Q, S–R–P–Q, R–S–Q–P, S–R–Q–P]
      solution: Populations of different species form a community, which with its surroundings is an ecosystem. A biome spans many similar ecosystems.
    hi:
      stem: "संगठन के सबसे छोटे से सबसे बड़े स्तर के क्रम में रखिए।\nP. पारितंत्र\nQ. जीवोम\nR. समष्टि\nS. समुदाय"
      options: [R–S–P–Q, S–R–P–Q, R–S–Q–P, S–R–Q–P]
      solution: विभिन्न प्रजातियों की समष्टियों से समुदाय बनता है, जो परिवेश सहित पारितंत्र है। जीवोम में अनेक समान पारितंत्र होते हैं।
  - id: environment-078
    topicId: ecology
    level: advanced
    en:
      stem: "Which of these are invasive alien plants in India?\nI. Lantana\nII. Water hyacinth\nIII. Parthenium"
      options: [All three, I and II only, I and III only, II and III only]
      solution: All came from tropical America and crowd out native plants. Lantana invades forests, hyacinth chokes ponds and Parthenium overruns open land.
    hi:
      stem: "इनमें से कौन भारत में आक्रामक विदेशी पौधे हैं?\nI. लैंटाना\nII. जलकुंभी\nIII. गाजर घास"
      options: [तीनों, केवल I और II, केवल I और III, केवल II और III]
      solution: ये सभी उष्णकटिबंधीय अमेरिका से आए और देशज पौधों को दबाते हैं। लैंटाना वनों में, जलकुंभी तालाबों में और गाजर घास खुली भूमि पर फैलती है।
  - id: environment-079
    topicId: pollution-and-conservation
    level: advanced
    en:
      stem: The Montreal Protocol, Ramsar Convention and Basel Convention deal respectively with
      options: ["ozone, wetlands, hazardous waste", "ozone, deserts, wildlife trade", "climate, wetlands, wildlife trade", "climate, deserts, hazardous waste"]
      solution: Montreal phases out ozone-depleting substances, and Ramsar protects wetlands. Basel controls the movement of hazardous waste across borders.
    hi:
      stem: मॉन्ट्रियल प्रोटोकॉल, रामसर अभिसमय और बेसल अभिसमय क्रमशः किनसे संबंधित हैं?
      options: ["ओजोन, आर्द्रभूमि, खतरनाक अपशिष्ट", "ओजोन, मरुस्थल, वन्यजीव व्यापार", "जलवायु, आर्द्रभूमि, वन्यजीव व्यापार", "जलवायु, मरुस्थल, खतरनाक अपशिष्ट"]
      solution: मॉन्ट्रियल ओजोन-क्षयकारी पदार्थ हटाने और रामसर आर्द्रभूमि बचाने के लिए है। बेसल खतरनाक अपशिष्ट की सीमा-पार आवाजाही नियंत्रित करता है।
  - id: environment-080
    topicId: pollution-and-conservation
    level: advanced
    en:
      stem: "Fertiliser washes into a lake. Arrange what follows.\nP. Dissolved oxygen falls\nQ. Bacteria decompose dead algae\nR. Algae multiply\nS. Fish die"
      options: [R–Q–P–S, Q–R–P–S, R–Q–S–P, Q–R–S–P]
      solution: The nutrients feed an algal bloom, whose decay uses up oxygen and suffocates fish. This enrichment is called eutrophication.
    hi:
      stem: "उर्वरक बहकर झील में पहुँचता है। आगे की घटनाएँ क्रम में रखिए।\nP. घुली ऑक्सीजन घटती है\nQ. जीवाणु मृत शैवाल सड़ाते हैं\nR. शैवाल बढ़ते हैं\nS. मछलियाँ मरती हैं"
      options: [R–Q–P–S, Q–R–P–S, R–Q–S–P, Q–R–S–P]
      solution: पोषकों से शैवाल बढ़ते हैं, जिनके सड़ने में ऑक्सीजन खर्च होती है और मछलियाँ मरती हैं। इसे सुपोषण कहते हैं।
  - id: environment-081
    topicId: pollution-and-conservation
    level: advanced
    en:
      stem: "Arrange these Indian laws from earliest to latest.\nP. Wild Life (Protection) Act\nQ. Forest (Conservation) Act\nR. Biological Diversity Act\nS. Environment (Protection) Act"
      options: [P–Q–S–R, Q–P–S–R, P–Q–R–S, Q–P–R–S]
      solution: The wildlife law dates from 1972 and the forest law from 1980. The environment law came in 1986 and the biodiversity law in 2002.
    hi:
      stem: "इन भारतीय कानूनों को पहले से बाद के क्रम में रखिए।\nP. वन्यजीव (संरक्षण) अधिनियम\nQ. वन (संरक्षण) अधिनियम\nR. जैव विविधता अधिनियम\nS. पर्यावरण (संरक्षण) अधिनियम"
      options: [P–Q–S–R, Q–P–S–R, P–Q–R–S, Q–P–R–S]
      solution: वन्यजीव कानून 1972 और वन कानून 1980 का है। पर्यावरण कानून 1986 में और जैव विविधता कानून 2002 में बना।
  - id: environment-082
    topicId: pollution-and-conservation
    level: advanced
    en:
      stem: "Assertion (A): In a polluted lake, fish-eating birds carry a higher concentration of DDT than plankton do.\nReason (R): DDT dissolves readily in water and is quickly excreted."
      options: [A is true but R is false, A is false but R is true, Both are true and R explains A, Both are true but R does not explain A]
      solution: DDT is stored in fat and is hardly excreted. It therefore builds up at each trophic level, which is biomagnification.
    hi:
      stem: "अभिकथन (A): प्रदूषित झील में मछली खाने वाले पक्षियों में DDT की सांद्रता प्लवकों से अधिक होती है।\nकारण (R): DDT जल में आसानी से घुलकर शरीर से शीघ्र निकल जाता है।"
      options: [A सही है पर R गलत है, A गलत है पर R सही है, दोनों सही हैं और R से A की व्याख्या होती है, दोनों सही हैं पर R से A की व्याख्या नहीं होती]
      solution: DDT वसा में जमा होता है और शरीर से बहुत कम निकलता है। इसलिए यह हर पोषी स्तर पर बढ़ता है, जिसे जैव आवर्धन कहते हैं।
  - id: environment-083
    topicId: pollution-and-conservation
    level: advanced
    en:
      stem: "Which of these statements is or are correct?\nI. A catalytic converter changes carbon dioxide into carbon monoxide.\nII. An electrostatic precipitator removes dust from chimney gases.\nIII. Coarse dust reaches deeper into the lungs than fine dust."
      options: [II only, I and II only, I and III only, II and III only]
      solution: Precipitators trap charged dust on plates. A converter oxidises carbon monoxide to carbon dioxide, and it is the finest particles that go deepest into the lungs.
    hi:
      stem: "कौन-सा/से कथन सही है/हैं?\nI. उत्प्रेरकी परिवर्तक कार्बन डाइऑक्साइड को कार्बन मोनोऑक्साइड में बदलता है।\nII. स्थिरवैद्युत अवक्षेपित्र चिमनी की गैसों से धूल हटाता है।\nIII. मोटी धूल महीन धूल की अपेक्षा फेफड़ों में अधिक गहराई तक जाती है।"
      options: [केवल II, केवल I और II, केवल I और III, केवल II और III]
      solution: अवक्षेपित्र आवेशित धूल को प्लेटों पर रोकता है। परिवर्तक कार्बन मोनोऑक्साइड को कार्बन डाइऑक्साइड में बदलता है और फेफड़ों में सबसे गहरे सबसे महीन कण जाते हैं।
  - id: environment-084
    topicId: pollution-and-conservation
    level: advanced
    en:
      stem: "Which statements about a biogas plant are correct?\nI. Its microbes need a steady supply of oxygen.\nII. It can run on dung and kitchen waste.\nIII. The leftover slurry is a good manure."
      options: [II and III only, I and II only, I and III only, All three]
      solution: The digester is sealed because its microbes work without oxygen. The slurry keeps the nitrogen and phosphorus of the waste.
    hi:
      stem: "बायोगैस संयंत्र के बारे में कौन-से कथन सही हैं?\nI. इसके सूक्ष्मजीवों को लगातार ऑक्सीजन चाहिए।\nII. यह गोबर और रसोई के कचरे से चल सकता है।\nIII. बची हुई स्लरी अच्छी खाद है।"
      options: [केवल II और III, केवल I और II, केवल I और III, तीनों]
      solution: पाचित्र बंद रखा जाता है, क्योंकि उसके सूक्ष्मजीव बिना ऑक्सीजन के काम करते हैं। स्लरी में कचरे की नाइट्रोजन और फॉस्फोरस बची रहती है।
  - id: environment-085
    topicId: plants-and-animals-around-us
    level: advanced
    en:
      stem: Gram seeds are kept in four ways. Which will sprout best?
      options: [On damp cotton in a warm dark cupboard, On dry cotton on a warm sunny windowsill, Under boiled and cooled water sealed with oil, On damp cotton inside a freezer]
      solution: Germination needs water, air and warmth. Gram does not need light until its leaves appear.
    hi:
      stem: चने के बीज चार तरह से रखे गए। कौन-से सबसे अच्छे अंकुरित होंगे?
      options: [गर्म अँधेरी अलमारी में गीली रुई पर, धूप वाली गर्म खिड़की में सूखी रुई पर, तेल से ढके उबालकर ठंडे किए पानी में, फ्रीजर के भीतर गीली रुई पर]
      solution: अंकुरण के लिए जल, वायु और गर्माहट चाहिए। चने को पत्तियाँ निकलने तक प्रकाश की आवश्यकता नहीं होती।
  - id: environment-086
    topicId: plants-and-animals-around-us
    level: advanced
    en:
      stem: "Which of these statements about birds is or are correct?\nI. An owl’s eyes both face forward.\nII. The female baya weaves the nest.\nIII. Birds chew food with small teeth."
      options: [I only, I and II only, II only, I and III only]
      solution: Forward-facing eyes help owls to judge distance, and the female baya chooses among nests woven by males. Birds have no teeth and grind food in the gizzard.
    hi:
      stem: "पक्षियों के बारे में कौन-सा/से कथन सही है/हैं?\nI. उल्लू की दोनों आँखें सामने होती हैं।\nII. मादा बया घोंसला बुनती है।\nIII. पक्षी छोटे दाँतों से भोजन चबाते हैं।"
      options: [केवल I, केवल I और II, केवल II, केवल I और III]
      solution: सामने की आँखों से उल्लू दूरी आँकता है और मादा बया नरों के बुने घोंसलों में से चुनती है। पक्षियों के दाँत नहीं होते, भोजन पेषणी में पिसता है।
  - id: environment-087
    topicId: plants-and-animals-around-us
    level: advanced
    en:
      stem: In which group does every animal have external ears and give birth to young?
      options: ["Bat, rabbit, buffalo", "Bat, lizard, squirrel", "Cat, pigeon, elephant", "Frog, mouse, giraffe"]
      solution: Animals with ear flaps and body hair are mammals that bear live young, and the bat is one. Lizards, pigeons and frogs have no ear flaps.
    hi:
      stem: किस समूह के सभी जंतुओं के बाहरी कान होते हैं और वे बच्चे देते हैं?
      options: ["चमगादड़, खरगोश, भैंस", "चमगादड़, छिपकली, गिलहरी", "बिल्ली, कबूतर, हाथी", "मेंढक, चूहा, जिराफ"]
      solution: बाहरी कान और बालों वाले जंतु बच्चे देने वाले स्तनधारी हैं, जिनमें चमगादड़ भी है। छिपकली, कबूतर और मेंढक के बाहरी कान नहीं होते।
  - id: environment-088
    topicId: plants-and-animals-around-us
    level: advanced
    en:
      stem: The seeds of coconut, madar (aak) and balsam are dispersed respectively by
      options: ["water, wind, bursting", "water, water, animals", "animals, wind, animals", "animals, water, bursting"]
      solution: The coconut’s fibrous coat floats, and madar seeds have silky hairs. Ripe balsam pods burst and fling out their seeds.
    hi:
      stem: नारियल, मदार (आक) और गुलमेहँदी के बीजों का प्रकीर्णन क्रमशः कैसे होता है?
      options: ["जल, वायु, फल का फटना", "जल, जल, जंतु", "जंतु, वायु, जंतु", "जंतु, जल, फल का फटना"]
      solution: नारियल रेशेदार आवरण से तैरता है और मदार के बीजों पर रेशमी रोएँ होते हैं। गुलमेहँदी की पकी फली फटकर बीज छिटकाती है।
  - id: environment-089
    topicId: plants-and-animals-around-us
    level: advanced
    en:
      stem: "Which of these statements about mosquitoes is or are correct?\nI. The pupa stage comes after the larva stage.\nII. A film of oil on water stops the larvae from breathing.\nIII. Gambusia fish eat the larvae."
      options: [All three, II and III only, I and III only, III only]
      solution: The order is egg, larva, pupa and adult. Larvae breathe at the surface, so both oil and larva-eating fish control them.
    hi:
      stem: "मच्छरों के बारे में कौन-सा/से कथन सही है/हैं?\nI. प्यूपा अवस्था लार्वा के बाद आती है।\nII. पानी पर तेल की परत लार्वा की साँस रोक देती है।\nIII. गैंबूसिया मछली लार्वा खाती है।"
      options: [तीनों, केवल II और III, केवल I और III, केवल III]
      solution: सही क्रम अंडा, लार्वा, प्यूपा और वयस्क है। लार्वा सतह पर साँस लेते हैं, अतः तेल और लार्वाभक्षी मछली दोनों से इनका नियंत्रण होता है।
  - id: environment-090
    topicId: plants-and-animals-around-us
    level: advanced
    en:
      stem: An earthworm, a cockroach and a young tadpole breathe respectively through
      options: ["skin, spiracles, gills", "skin, lungs, spiracles", "gills, spiracles, spiracles", "gills, lungs, gills"]
      solution: The earthworm exchanges gases through moist skin, and insects through openings called spiracles. A tadpole has gills and develops lungs later.
    hi:
      stem: केंचुआ, तिलचट्टा और छोटा टैडपोल क्रमशः किनसे साँस लेते हैं?
      options: ["त्वचा, श्वास रंध्र, गलफड़े", "त्वचा, फेफड़े, श्वास रंध्र", "गलफड़े, श्वास रंध्र, श्वास रंध्र", "गलफड़े, फेफड़े, गलफड़े"]
      solution: केंचुआ नम त्वचा से और कीट श्वास रंध्रों से गैसों का विनिमय करते हैं। टैडपोल में गलफड़े होते हैं और फेफड़े बाद में बनते हैं।
  - id: environment-091
    topicId: food-shelter-water-travel
    level: advanced
    en:
      stem: A train leaves at 21:30 on Monday and arrives at 05:30 on Wednesday after covering 1760 km. What is its average speed?
      options: [55 km/h, 44 km/h, 60 km/h, 80 km/h]
      solution: The journey takes a full day and 8 hours more, or 32 hours. The speed is 1760/32 = 55 km/h.
    hi:
      stem: एक रेलगाड़ी सोमवार को 21:30 पर चलकर 1760 km तय करती है और बुधवार को 05:30 पर पहुँचती है। उसकी औसत चाल कितनी है?
      options: [55 km/h, 44 km/h, 60 km/h, 80 km/h]
      solution: यात्रा में एक पूरा दिन और 8 घंटे, अर्थात 32 घंटे लगे। चाल 1760/32 = 55 km/h है।
  - id: environment-092
    topicId: food-shelter-water-travel
    level: advanced
    en:
      stem: On a map with north at the top, 1 cm stands for 250 m. A well is drawn 6 cm directly left of a school. Where is the school from the well?
      options: [1.5 km east, 1.5 km west, 15 km east, 15 km west]
      solution: The distance is 6 × 250 m = 1.5 km. Left on the map is west, so the school lies east of the well.
    hi:
      stem: एक नक्शे में उत्तर ऊपर है और 1 cm का अर्थ 250 m है। कुआँ विद्यालय के ठीक बाईं ओर 6 cm पर बना है। कुएँ से विद्यालय कहाँ है?
      options: [1.5 km पूर्व, 1.5 km पश्चिम, 15 km पूर्व, 15 km पश्चिम]
      solution: दूरी 6 × 250 m = 1.5 km है। नक्शे में बाईं ओर पश्चिम है, अतः विद्यालय कुएँ के पूर्व में है।
  - id: environment-093
    topicId: food-shelter-water-travel
    level: advanced
    en:
      stem: "Which of these statements about traditional houses in Leh is or are correct?\nI. Thick walls keep out the cold.\nII. Steep roofs shed heavy monsoon rain.\nIII. The ground floor often holds animals and stores."
      options: [I and III only, I only, I and II only, II and III only]
      solution: Leh is a cold desert, so its houses have thick walls and shelter animals below. Rain is scarce, and the flat roofs are used for drying food.
    hi:
      stem: "लेह के पारंपरिक घरों के बारे में कौन-सा/से कथन सही है/हैं?\nI. मोटी दीवारें ठंड रोकती हैं।\nII. तीखी ढलान वाली छतें भारी मानसूनी वर्षा बहाती हैं।\nIII. निचली मंजिल में प्रायः पशु और सामान रखे जाते हैं।"
      options: [केवल I और III, केवल I, केवल I और II, केवल II और III]
      solution: लेह ठंडा मरुस्थल है, अतः दीवारें मोटी होती हैं और पशु नीचे रखे जाते हैं। वर्षा कम होती है और सपाट छतों पर खाद्य सामग्री सुखाई जाती है।
  - id: environment-094
    topicId: food-shelter-water-travel
    level: advanced
    en:
      stem: "Arrange these steps in making woollen yarn.\nP. Shearing\nQ. Combing\nR. Scouring\nS. Spinning"
      options: [P–R–Q–S, R–P–Q–S, P–R–S–Q, R–P–S–Q]
      solution: The fleece is sheared and then scoured to remove grease and dirt. The clean fibres are combed straight and spun.
    hi:
      stem: "ऊनी धागा बनाने के चरणों को क्रम में रखिए।\nP. ऊन की कटाई\nQ. कंघी करना\nR. अभिमार्जन\nS. कताई"
      options: [P–R–Q–S, R–P–Q–S, P–R–S–Q, R–P–S–Q]
      solution: ऊन काटने के बाद अभिमार्जन से उसकी चिकनाई और धूल हटाते हैं। साफ रेशों को कंघी से सीधा कर काता जाता है।
  - id: environment-095
    topicId: food-shelter-water-travel
    level: advanced
    en:
      stem: A flat roof of 50 m² receives 20 mm of rain. If 80% of it reaches a tank, how much water is collected?
      options: [800 litres, 1000 litres, 80 litres, 8000 litres]
      solution: Each millimetre of rain gives one litre per square metre, so 1000 litres fall. The tank gets 80% of that, 800 litres.
    hi:
      stem: 50 m² की सपाट छत पर 20 mm वर्षा होती है। उसका 80% टंकी में पहुँचे तो कितना जल इकट्ठा होगा?
      options: [800 लीटर, 1000 लीटर, 80 लीटर, 8000 लीटर]
      solution: हर मिलीमीटर वर्षा से प्रति वर्ग मीटर एक लीटर जल मिलता है, अतः 1000 लीटर बरसा। टंकी में उसका 80%, अर्थात 800 लीटर पहुँचेगा।
  - id: environment-096
    topicId: food-shelter-water-travel
    level: advanced
    en:
      stem: "Which statements about preserving food are correct?\nI. Salt in a pickle draws water out of microbes.\nII. Refrigeration kills all the microbes in food.\nIII. Pasteurised milk is heated and then quickly cooled."
      options: [I and III only, I and II only, II and III only, All three]
      solution: Salt dehydrates microbes, and pasteurisation kills most of them with heat. Cold only slows their growth.
    hi:
      stem: "खाद्य परिरक्षण के बारे में कौन-से कथन सही हैं?\nI. अचार का नमक सूक्ष्मजीवों से जल खींच लेता है।\nII. फ्रिज में भोजन के सभी सूक्ष्मजीव मर जाते हैं।\nIII. पाश्चुरीकरण में दूध गर्म करके तुरंत ठंडा किया जाता है।"
      options: [केवल I और III, केवल I और II, केवल II और III, तीनों]
      solution: नमक सूक्ष्मजीवों को सुखाता है और पाश्चुरीकरण की गर्मी अधिकांश को मार देती है। ठंड केवल उनकी वृद्धि धीमी करती है।
  - id: environment-097
    topicId: pollution-and-conservation
    level: medium
    reserved: true
    en:
      stem: Which gas leaked in the Bhopal disaster of 1984?
      options: [Methyl isocyanate, Hydrogen sulphide, Sulphur dioxide, Carbon tetrachloride]
      solution: It escaped from the Union Carbide pesticide plant in December. The disaster led to stricter environmental law in India.
    hi:
      stem: 1984 की भोपाल त्रासदी में कौन-सी गैस रिसी थी?
      options: [मेथिल आइसोसायनेट, हाइड्रोजन सल्फाइड, सल्फर डाइऑक्साइड, कार्बन टेट्राक्लोराइड]
      solution: यह दिसंबर में यूनियन कार्बाइड के कीटनाशक कारखाने से रिसी थी। इसके बाद भारत में पर्यावरण कानून कड़े हुए।
