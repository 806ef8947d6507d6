id: recent-events
subjectId: gk
title:
  en: Recent events (2022–2025)
  hi: समसामयिकी (2022–2025)
topics:
  - id: recent-national-events
    title:
      en: India, science and defence
      hi: भारत, विज्ञान एवं रक्षा
  - id: recent-world-events
    title:
      en: World events
      hi: अंतरराष्ट्रीय घटनाएँ
  - id: recent-sports-and-awards
    title:
      en: Sports and awards in the news
      hi: चर्चित खेल एवं पुरस्कार
questions:
  - id: recent-events-001
    topicId: recent-national-events
    level: easy
    en:
      stem: Which Indian mission landed on the Moon in August 2023?
      options: [Chandrayaan-3, Chandrayaan-2, Mangalyaan-1, Gaganyaan-1]
      solution: It made India the fourth country to soft-land on the Moon. It was the first landing in the south polar region.
    hi:
      stem: अगस्त 2023 में कौन-सा भारतीय मिशन चंद्रमा पर उतरा?
      options: [चंद्रयान-3, चंद्रयान-2, मंगलयान-1, गगनयान-1]
      solution: इससे भारत चंद्रमा पर सॉफ्ट लैंडिंग करने वाला चौथा देश बना। दक्षिणी ध्रुवीय क्षेत्र में यह पहली लैंडिंग थी।
  - id: recent-events-002
    topicId: recent-national-events
    level: easy
    en:
      stem: Who became President of India in July 2022?
      options: [Droupadi Murmu, Ram Nath Kovind, Yashwant Sinha, Jagdeep Dhankhar]
      solution: She is the first person from a tribal community to hold the office. She had earlier been Governor of Jharkhand.
    hi:
      stem: जुलाई 2022 में भारत के राष्ट्रपति का पद किसने सँभाला?
      options: [द्रौपदी मुर्मु, रामनाथ कोविंद, यशवंत सिन्हा, जगदीप धनखड़]
      solution: वे इस पद पर पहुँचने वाली जनजातीय समुदाय की पहली व्यक्ति हैं। इससे पहले वे झारखंड की राज्यपाल रहीं।
  - id: recent-events-003
    topicId: recent-national-events
    level: easy
    en:
      stem: Which scheme of 2022 recruits soldiers for a term of four years?
      options: [Agnipath, Vijaypath, Sainik Samman, Raksha Setu]
      solution: Its recruits are called Agniveers. It covers the Army, the Navy and the Air Force.
    hi:
      stem: 2022 की किस योजना में सैनिकों की भर्ती चार वर्ष के लिए होती है?
      options: [अग्निपथ, विजयपथ, सैनिक सम्मान, रक्षा सेतु]
      solution: इसमें भर्ती जवान अग्निवीर कहलाते हैं। यह थलसेना, नौसेना और वायुसेना, तीनों के लिए है।
  - id: recent-events-004
    topicId: recent-national-events
    level: easy
    en:
      stem: Which city hosted the Maha Kumbh in early 2025?
      options: [Prayagraj, Haridwar, Ujjain, Nashik]
      solution: It ran at the Triveni Sangam from 13 January to 26 February. The other three cities also host the Kumbh in turn.
    hi:
      stem: 2025 के आरंभ में महाकुंभ किस शहर में हुआ?
      options: [प्रयागराज, हरिद्वार, उज्जैन, नासिक]
      solution: यह त्रिवेणी संगम पर 13 जनवरी से 26 फरवरी तक चला। शेष तीनों शहरों में भी बारी-बारी से कुंभ होता है।
  - id: recent-events-005
    topicId: recent-national-events
    level: easy
    en:
      stem: ISRO launched Aditya-L1 in 2023 to study
      options: [the Sun, Mars, Venus, asteroids]
      solution: It is India’s first solar observatory in space. It orbits a point about 1.5 million km from the Earth.
    hi:
      stem: इसरो ने 2023 में आदित्य-L1 किसके अध्ययन के लिए भेजा?
      options: [सूर्य, मंगल, शुक्र, क्षुद्रग्रह]
      solution: यह अंतरिक्ष में भारत की पहली सौर वेधशाला है। यह पृथ्वी से लगभग 1.5 मिलियन किमी दूर एक बिंदु की परिक्रमा करती है।
  - id: recent-events-006
    topicId: recent-national-events
    level: easy
    en:
      stem: What was India’s military operation of May 2025, after the Pahalgam attack, called?
      options: [Operation Sindoor, Operation Vijay, Operation Meghdoot, Operation Parakram]
      solution: It began on 7 May with strikes on nine sites that India identified as terrorist camps. Operation Meghdoot was in Siachen in 1984.
    hi:
      stem: पहलगाम हमले के बाद मई 2025 की भारतीय सैन्य कार्रवाई का नाम क्या था?
      options: [ऑपरेशन सिंदूर, ऑपरेशन विजय, ऑपरेशन मेघदूत, ऑपरेशन पराक्रम]
      solution: यह 7 मई को भारत द्वारा चिह्नित नौ आतंकी ठिकानों पर प्रहार से आरंभ हुई। ऑपरेशन मेघदूत 1984 में सियाचिन में हुआ था।
  - id: recent-events-007
    topicId: recent-national-events
    level: easy
    en:
      stem: Which banknote did the RBI decide to withdraw from circulation in May 2023?
      options: [₹2000, ₹500, ₹200, ₹1000]
      solution: The note had been introduced in November 2016. It was withdrawn under the Clean Note Policy.
    hi:
      stem: मई 2023 में रिजर्व बैंक ने किस नोट को चलन से हटाने का निर्णय लिया?
      options: [₹2000, ₹500, ₹200, ₹1000]
      solution: यह नोट नवंबर 2016 में जारी हुआ था। इसे स्वच्छ नोट नीति के अंतर्गत वापस लिया गया।
  - id: recent-events-008
    topicId: recent-world-events
    level: easy
    en:
      stem: Which city hosted the G20 leaders’ summit in 2023?
      options: [New Delhi, Bali, Rio de Janeiro, Rome]
      solution: It met at Bharat Mandapam in September. The theme was ‘One Earth, One Family, One Future’.
    hi:
      stem: 2023 में G20 शिखर सम्मेलन किस शहर में हुआ?
      options: [नई दिल्ली, बाली, रियो डि जेनेरो, रोम]
      solution: यह सितंबर में भारत मंडपम में हुआ। इसका विषय ‘एक पृथ्वी, एक परिवार, एक भविष्य’ था।
  - id: recent-events-009
    topicId: recent-world-events
    level: easy
    en:
      stem: Who became the first British Prime Minister of Indian origin in 2022?
      options: [Rishi Sunak, Sadiq Khan, Priti Patel, Leo Varadkar]
      solution: The Conservative leader succeeded Liz Truss in October. Leo Varadkar led Ireland, not Britain.
    hi:
      stem: 2022 में भारतीय मूल के पहले ब्रिटिश प्रधानमंत्री कौन बने?
      options: [ऋषि सुनक, सादिक खान, प्रीति पटेल, लियो वराडकर]
      solution: कंजरवेटिव नेता सुनक ने अक्टूबर में लिज ट्रस का स्थान लिया। लियो वराडकर आयरलैंड के प्रधानमंत्री रहे।
  - id: recent-events-010
    topicId: recent-world-events
    level: easy
    en:
      stem: The UN observed 2023 as the International Year of
      options: [Millets, Pulses, Rice, Forests]
      solution: India proposed the year. Millets such as jowar, bajra and ragi are promoted in India as Shree Anna.
    hi:
      stem: संयुक्त राष्ट्र ने 2023 को किसका अंतरराष्ट्रीय वर्ष मनाया?
      options: [मोटा अनाज, दलहन, चावल, वन]
      solution: इसका प्रस्ताव भारत ने रखा था। ज्वार, बाजरा और रागी जैसे अनाजों को भारत में श्री अन्न कहा जाता है।
  - id: recent-events-011
    topicId: recent-world-events
    level: easy
    en:
      stem: Who won the US presidential election of 2024?
      options: [Donald Trump, Kamala Harris, Joe Biden, Nikki Haley]
      solution: He defeated Kamala Harris and took office in January 2025. J. D. Vance was his running mate.
    hi:
      stem: 2024 का अमेरिकी राष्ट्रपति चुनाव किसने जीता?
      options: [डोनाल्ड ट्रंप, कमला हैरिस, जो बाइडन, निक्की हेली]
      solution: उन्होंने कमला हैरिस को हराया और जनवरी 2025 में पद सँभाला। उपराष्ट्रपति पद पर उनके साथी जे. डी. वेंस थे।
  - id: recent-events-012
    topicId: recent-world-events
    level: easy
    en:
      stem: Sheikh Hasina resigned in August 2024 as Prime Minister of
      options: [Bangladesh, Pakistan, the Maldives, Malaysia]
      solution: She left office after student-led protests. Muhammad Yunus then headed an interim government.
    hi:
      stem: अगस्त 2024 में शेख हसीना ने किस देश का प्रधानमंत्री पद छोड़ा?
      options: [बांग्लादेश, पाकिस्तान, मालदीव, मलेशिया]
      solution: छात्रों के आंदोलन के बाद उन्होंने पद छोड़ा। इसके बाद मुहम्मद यूनुस अंतरिम सरकार के प्रमुख बने।
  - id: recent-events-013
    topicId: recent-world-events
    level: easy
    en:
      stem: Which company released ChatGPT in November 2022?
      options: [OpenAI, Google, Meta, Amazon]
      solution: The chatbot is built on a large language model. GPT stands for generative pre-trained transformer.
    hi:
      stem: नवंबर 2022 में चैटजीपीटी किस कंपनी ने जारी किया?
      options: [ओपनएआई, गूगल, मेटा, अमेजन]
      solution: यह चैटबॉट एक बड़े भाषा मॉडल पर आधारित है। GPT का अर्थ जनरेटिव प्री-ट्रेंड ट्रांसफॉर्मर है।
  - id: recent-events-014
    topicId: recent-sports-and-awards
    level: easy
    en:
      stem: Which country won the FIFA World Cup in 2022?
      options: [Argentina, France, Croatia, Morocco]
      solution: Lionel Messi’s team beat France on penalties. The tournament was held in Qatar.
    hi:
      stem: 2022 का फीफा विश्व कप किस देश ने जीता?
      options: [अर्जेंटीना, फ्रांस, क्रोएशिया, मोरक्को]
      solution: लियोनेल मेसी की टीम ने पेनल्टी शूटआउट में फ्रांस को हराया। प्रतियोगिता कतर में हुई।
  - id: recent-events-015
    topicId: recent-sports-and-awards
    level: easy
    en:
      stem: Whom did India beat in the final of the men’s T20 World Cup of 2024?
      options: [South Africa, Australia, England, New Zealand]
      solution: Rohit Sharma’s side won by seven runs in Barbados. India was unbeaten in the tournament.
    hi:
      stem: 2024 के पुरुष T20 विश्व कप के फाइनल में भारत ने किसे हराया?
      options: [दक्षिण अफ्रीका, ऑस्ट्रेलिया, इंग्लैंड, न्यूजीलैंड]
      solution: रोहित शर्मा की टीम बारबाडोस में सात रन से जीती। भारत पूरी प्रतियोगिता में अजेय रहा।
  - id: recent-events-016
    topicId: recent-sports-and-awards
    level: easy
    en:
      stem: ‘Naatu Naatu’, which won an Oscar in 2023, is a song from
      options: [RRR, Pushpa, Baahubali, Kantara]
      solution: The Telugu song won Best Original Song. M. M. Keeravani composed it and Chandrabose wrote the words.
    hi:
      stem: 2023 में ऑस्कर जीतने वाला गीत ‘नाटू नाटू’ किस फिल्म का है?
      options: [आरआरआर, पुष्पा, बाहुबली, कांतारा]
      solution: इस तेलुगु गीत को सर्वश्रेष्ठ मौलिक गीत चुना गया। संगीत एम. एम. कीरवानी का और बोल चंद्रबोस के हैं।
  - id: recent-events-017
    topicId: recent-sports-and-awards
    level: easy
    en:
      stem: Who became the classical world chess champion in December 2024?
      options: [D. Gukesh, R. Praggnanandhaa, Arjun Erigaisi, Magnus Carlsen]
      solution: Gukesh beat Ding Liren of China in Singapore. He was 18 years old.
    hi:
      stem: दिसंबर 2024 में क्लासिकल शतरंज का विश्व चैंपियन कौन बना?
      options: [डी. गुकेश, आर. प्रज्ञानानंद, अर्जुन एरिगैसी, मैग्नस कार्लसन]
      solution: गुकेश ने सिंगापुर में चीन के डिंग लिरेन को हराया। तब उनकी आयु 18 वर्ष थी।
  - id: recent-events-018
    topicId: recent-sports-and-awards
    level: easy
    en:
      stem: Which team won the men’s ODI Cricket World Cup in 2023?
      options: [Australia, India, England, South Africa]
      solution: Australia beat India at Ahmedabad for its sixth title. Travis Head scored a century in the final.
    hi:
      stem: 2023 का पुरुष एकदिवसीय क्रिकेट विश्व कप किसने जीता?
      options: [ऑस्ट्रेलिया, भारत, इंग्लैंड, दक्षिण अफ्रीका]
      solution: ऑस्ट्रेलिया ने अहमदाबाद में भारत को हराकर छठा खिताब जीता। फाइनल में ट्रैविस हेड ने शतक बनाया।
  - id: recent-events-019
    topicId: recent-sports-and-awards
    level: easy
    en:
      stem: Which Indian won two bronze medals in shooting at the 2024 Olympics?
      options: [Manu Bhaker, Swapnil Kusale, Sarabjot Singh, Esha Singh]
      solution: She won in the individual and mixed team air pistol events. Sarabjot Singh was her partner in the second.
    hi:
      stem: 2024 के ओलंपिक में किस भारतीय ने निशानेबाजी में दो कांस्य पदक जीते?
      options: [मनु भाकर, स्वप्निल कुसाले, सरबजोत सिंह, ईशा सिंह]
      solution: उन्होंने एयर पिस्टल की व्यक्तिगत और मिश्रित टीम स्पर्धाओं में पदक जीते। दूसरी में सरबजोत सिंह उनके साथी थे।
  - id: recent-events-020
    topicId: recent-sports-and-awards
    level: easy
    en:
      stem: Which team won its first IPL title in 2025?
      options: [Royal Challengers Bengaluru, Punjab Kings, Delhi Capitals, Lucknow Super Giants]
      solution: Rajat Patidar’s side beat Punjab Kings by six runs. The final was played at Ahmedabad.
    hi:
      stem: 2025 में किस टीम ने अपना पहला आईपीएल खिताब जीता?
      options: [रॉयल चैलेंजर्स बेंगलुरु, पंजाब किंग्स, दिल्ली कैपिटल्स, लखनऊ सुपर जायंट्स]
      solution: रजत पाटीदार की टीम ने पंजाब किंग्स को छह रन से हराया। फाइनल अहमदाबाद में हुआ।
  - id: recent-events-021
    topicId: recent-national-events
    level: medium
    en:
      stem: In which national park were cheetahs from Namibia released in 2022?
      options: [Kuno, Kanha, Panna, Ranthambore]
      solution: Eight cheetahs reached Kuno in Madhya Pradesh in September. The animal had been declared extinct in India in 1952.
    hi:
      stem: 2022 में नामीबिया से लाए गए चीते किस राष्ट्रीय उद्यान में छोड़े गए?
      options: [कूनो, कान्हा, पन्ना, रणथंभौर]
      solution: सितंबर में आठ चीते मध्य प्रदेश के कूनो पहुँचे। भारत में चीता 1952 में विलुप्त घोषित हुआ था।
  - id: recent-events-022
    topicId: recent-national-events
    level: medium
    en:
      stem: Which indigenously built aircraft carrier was commissioned in 2022?
      options: [INS Vikrant, INS Vikramaditya, INS Viraat, INS Arihant]
      solution: Cochin Shipyard built it, and it entered service in September. INS Vikramaditya came from Russia.
    hi:
      stem: 2022 में कौन-सा स्वदेशी विमानवाहक पोत नौसेना में शामिल हुआ?
      options: [आईएनएस विक्रांत, आईएनएस विक्रमादित्य, आईएनएस विराट, आईएनएस अरिहंत]
      solution: कोचीन शिपयार्ड में बना यह पोत सितंबर में शामिल हुआ। आईएनएस विक्रमादित्य रूस से आया था।
  - id: recent-events-023
    topicId: recent-national-events
    level: medium
    en:
      stem: Who became the first Indian to visit the International Space Station, in 2025?
      options: [Shubhanshu Shukla, Prasanth Nair, Ajit Krishnan, Angad Pratap]
      solution: The Air Force officer flew as pilot of the Axiom-4 mission. Rakesh Sharma had gone to a Soviet station in 1984.
    hi:
      stem: 2025 में अंतरराष्ट्रीय अंतरिक्ष स्टेशन जाने वाले पहले भारतीय कौन बने?
      options: [शुभांशु शुक्ला, प्रशांत नायर, अजित कृष्णन, अंगद प्रताप]
      solution: ये वायुसेना अधिकारी एक्सिओम-4 मिशन के पायलट थे। राकेश शर्मा 1984 में सोवियत स्टेशन पर गए थे।
  - id: recent-events-024
    topicId: recent-national-events
    level: medium
    en:
      stem: Which state brought a Uniform Civil Code into force in January 2025?
      options: [Uttarakhand, Gujarat, Assam, Madhya Pradesh]
      solution: Its Assembly had passed the law in February 2024. It covers marriage, divorce, succession and live-in relationships.
    hi:
      stem: जनवरी 2025 में किस राज्य ने समान नागरिक संहिता लागू की?
      options: [उत्तराखंड, गुजरात, असम, मध्य प्रदेश]
      solution: वहाँ की विधानसभा ने यह कानून फरवरी 2024 में पारित किया था। इसमें विवाह, तलाक, उत्तराधिकार और लिव-इन संबंध आते हैं।
  - id: recent-events-025
    topicId: recent-national-events
    level: medium
    en:
      stem: The very high railway arch bridge opened in Jammu and Kashmir in June 2025 spans the
      options: [Chenab, Jhelum, Ravi, Indus]
      solution: It stands about 359 m above the river in Reasi district. It is part of the Udhampur–Srinagar–Baramulla rail link.
    hi:
      stem: जून 2025 में जम्मू-कश्मीर में खुला अत्यंत ऊँचा रेल आर्च पुल किस नदी पर है?
      options: [चिनाब, झेलम, रावी, सिंधु]
      solution: यह रियासी जिले में नदी से लगभग 359 m ऊँचा है। यह उधमपुर–श्रीनगर–बारामूला रेल लिंक का भाग है।
  - id: recent-events-026
    topicId: recent-national-events
    level: medium
    en:
      stem: Who was elected Vice-President of India in September 2025?
      options: [C. P. Radhakrishnan, B. Sudershan Reddy, Harivansh Narayan Singh, Om Birla]
      solution: He was then Governor of Maharashtra and defeated B. Sudershan Reddy. The poll followed Jagdeep Dhankhar’s resignation.
    hi:
      stem: सितंबर 2025 में भारत के उपराष्ट्रपति कौन चुने गए?
      options: [सी. पी. राधाकृष्णन, बी. सुदर्शन रेड्डी, हरिवंश नारायण सिंह, ओम बिरला]
      solution: तब महाराष्ट्र के राज्यपाल रहे राधाकृष्णन ने बी. सुदर्शन रेड्डी को हराया। चुनाव जगदीप धनखड़ के त्यागपत्र के बाद हुआ।
  - id: recent-events-027
    topicId: recent-national-events
    level: medium
    en:
      stem: Which operation evacuated Indians from Ukraine in 2022?
      options: [Operation Ganga, Operation Rahat, Operation Maitri, Operation Devi Shakti]
      solution: Students were flown home through neighbouring countries such as Poland and Romania. Devi Shakti was the evacuation from Afghanistan.
    hi:
      stem: 2022 में यूक्रेन से भारतीयों को किस अभियान से निकाला गया?
      options: [ऑपरेशन गंगा, ऑपरेशन राहत, ऑपरेशन मैत्री, ऑपरेशन देवी शक्ति]
      solution: छात्रों को पोलैंड और रोमानिया जैसे पड़ोसी देशों के रास्ते लाया गया। देवी शक्ति अफगानिस्तान से निकासी का अभियान था।
  - id: recent-events-028
    topicId: recent-world-events
    level: medium
    en:
      stem: Which body became a permanent member of the G20 in 2023?
      options: [African Union, European Union, Arab League, ASEAN]
      solution: It was admitted during India’s presidency. The European Union had been a member from the start.
    hi:
      stem: 2023 में कौन-सा संगठन G20 का स्थायी सदस्य बना?
      options: [अफ्रीकी संघ, यूरोपीय संघ, अरब लीग, आसियान]
      solution: इसे भारत की अध्यक्षता में शामिल किया गया। यूरोपीय संघ आरंभ से ही सदस्य था।
  - id: recent-events-029
    topicId: recent-world-events
    level: medium
    en:
      stem: Which country joined NATO in March 2024?
      options: [Sweden, Finland, Ukraine, Austria]
      solution: Sweden ended its long non-alignment to join. Finland had joined in April 2023.
    hi:
      stem: मार्च 2024 में कौन-सा देश नाटो में शामिल हुआ?
      options: [स्वीडन, फिनलैंड, यूक्रेन, ऑस्ट्रिया]
      solution: स्वीडन ने लंबी गुटनिरपेक्षता छोड़कर सदस्यता ली। फिनलैंड अप्रैल 2023 में शामिल हुआ था।
  - id: recent-events-030
    topicId: recent-world-events
    level: medium
    en:
      stem: Who was the chief guest at India’s Republic Day parade in 2024?
      options: [Emmanuel Macron, Prabowo Subianto, Abdel Fattah el-Sisi, Anthony Albanese]
      solution: The French President attended in 2024. Egypt’s el-Sisi came in 2023 and Indonesia’s Prabowo in 2025.
    hi:
      stem: 2024 की गणतंत्र दिवस परेड के मुख्य अतिथि कौन थे?
      options: [इमैनुएल मैक्रों, प्रबोवो सुबियांतो, अब्देल फतह अल-सीसी, एंथनी अल्बनीज]
      solution: 2024 में फ्रांस के राष्ट्रपति आए। मिस्र के अल-सीसी 2023 में और इंडोनेशिया के प्रबोवो 2025 में आए।
  - id: recent-events-031
    topicId: recent-world-events
    level: medium
    en:
      stem: Which name did the Pope elected in May 2025 take?
      options: [Leo XIV, Francis II, Benedict XVII, John XXIV]
      solution: Cardinal Robert Prevost succeeded Pope Francis. He is the first Pope born in the United States.
    hi:
      stem: मई 2025 में चुने गए पोप ने कौन-सा नाम अपनाया?
      options: [लियो XIV, फ्रांसिस II, बेनेडिक्ट XVII, जॉन XXIV]
      solution: कार्डिनल रॉबर्ट प्रीवोस्ट पोप फ्रांसिस के उत्तराधिकारी बने। वे संयुक्त राज्य अमेरिका में जन्मे पहले पोप हैं।
  - id: recent-events-032
    topicId: recent-world-events
    level: medium
    en:
      stem: Who became President of the World Bank in 2023?
      options: [Ajay Banga, Gita Gopinath, David Malpass, Raghuram Rajan]
      solution: The Indian-born former head of Mastercard took office in June. He succeeded David Malpass.
    hi:
      stem: 2023 में विश्व बैंक के अध्यक्ष कौन बने?
      options: [अजय बंगा, गीता गोपीनाथ, डेविड मालपास, रघुराम राजन]
      solution: भारत में जन्मे मास्टरकार्ड के पूर्व प्रमुख ने जून में पद सँभाला। उन्होंने डेविड मालपास का स्थान लिया।
  - id: recent-events-033
    topicId: recent-world-events
    level: medium
    en:
      stem: Sushila Karki became interim Prime Minister of which country in 2025?
      options: [Nepal, Bhutan, Sri Lanka, Mauritius]
      solution: The former Chief Justice took office in September after youth protests. She was the first woman to head Nepal’s government.
    hi:
      stem: 2025 में सुशीला कार्की किस देश की अंतरिम प्रधानमंत्री बनीं?
      options: [नेपाल, भूटान, श्रीलंका, मॉरीशस]
      solution: पूर्व प्रधान न्यायाधीश ने युवा आंदोलन के बाद सितंबर में पद सँभाला। वे नेपाल की पहली महिला शासनाध्यक्ष बनीं।
  - id: recent-events-034
    topicId: recent-sports-and-awards
    level: medium
    en:
      stem: How many medals did India win at the Paris Olympics of 2024?
      options: [6, 7, 5, 9]
      solution: India won one silver and five bronze medals. Neeraj Chopra took the silver in the javelin.
    hi:
      stem: 2024 के पेरिस ओलंपिक में भारत ने कितने पदक जीते?
      options: [6, 7, 5, 9]
      solution: भारत ने एक रजत और पाँच कांस्य जीते। रजत नीरज चोपड़ा ने भाला फेंक में जीता।
  - id: recent-events-035
    topicId: recent-sports-and-awards
    level: medium
    en:
      stem: Who captained India to the Women’s ODI World Cup title in 2025?
      options: [Harmanpreet Kaur, Smriti Mandhana, Deepti Sharma, Jemimah Rodrigues]
      solution: India beat South Africa at Navi Mumbai for its first title. Deepti Sharma was the player of the tournament.
    hi:
      stem: भारत ने 2025 का महिला एकदिवसीय विश्व कप किसकी कप्तानी में जीता?
      options: [हरमनप्रीत कौर, स्मृति मंधाना, दीप्ति शर्मा, जेमिमा रोड्रिग्स]
      solution: भारत ने नवी मुंबई में दक्षिण अफ्रीका को हराकर पहला खिताब जीता। दीप्ति शर्मा प्रतियोगिता की सर्वश्रेष्ठ खिलाड़ी रहीं।
  - id: recent-events-036
    topicId: recent-sports-and-awards
    level: medium
    en:
      stem: Whose novel ‘Ret Samadhi’, translated as ‘Tomb of Sand’, won the International Booker Prize in 2022?
      options: [Geetanjali Shree, Alka Saraogi, Mridula Garg, Chitra Mudgal]
      solution: It was the first book translated from Hindi to win. Daisy Rockwell shared the prize as translator.
    hi:
      stem: किसके उपन्यास ‘रेत समाधि’ के अनुवाद को 2022 का अंतरराष्ट्रीय बुकर पुरस्कार मिला?
      options: [गीतांजलि श्री, अलका सरावगी, मृदुला गर्ग, चित्रा मुद्गल]
      solution: यह हिंदी से अनूदित पहली विजेता कृति थी। अनुवादक डेजी रॉकवेल ने पुरस्कार साझा किया।
  - id: recent-events-037
    topicId: recent-sports-and-awards
    level: medium
    en:
      stem: Which former Chief Minister of Bihar was awarded the Bharat Ratna in 2024?
      options: [Karpoori Thakur, Jagannath Mishra, Shri Krishna Sinha, B. P. Mandal]
      solution: Known as Jannayak, he was honoured posthumously in his centenary year. He championed the backward classes.
    hi:
      stem: 2024 में बिहार के किस पूर्व मुख्यमंत्री को भारत रत्न दिया गया?
      options: [कर्पूरी ठाकुर, जगन्नाथ मिश्र, श्रीकृष्ण सिंह, बी. पी. मंडल]
      solution: जननायक कहलाने वाले ठाकुर को जन्मशती वर्ष में मरणोपरांत सम्मान मिला। वे पिछड़े वर्गों के पक्षधर थे।
  - id: recent-events-038
    topicId: recent-sports-and-awards
    level: medium
    en:
      stem: Which city hosted the Commonwealth Games in 2022?
      options: [Birmingham, Glasgow, Gold Coast, Manchester]
      solution: India finished fourth there with 61 medals. Gold Coast had hosted in 2018.
    hi:
      stem: 2022 के राष्ट्रमंडल खेल किस शहर में हुए?
      options: [बर्मिंघम, ग्लासगो, गोल्ड कोस्ट, मैनचेस्टर]
      solution: वहाँ भारत 61 पदकों के साथ चौथे स्थान पर रहा। गोल्ड कोस्ट ने 2018 में मेजबानी की थी।
  - id: recent-events-039
    topicId: recent-sports-and-awards
    level: medium
    en:
      stem: Whom did India beat in the final of the Champions Trophy in 2025?
      options: [New Zealand, Australia, Pakistan, South Africa]
      solution: India won by four wickets in Dubai. It had beaten Australia in the semi-final.
    hi:
      stem: 2025 की चैंपियंस ट्रॉफी के फाइनल में भारत ने किसे हराया?
      options: [न्यूजीलैंड, ऑस्ट्रेलिया, पाकिस्तान, दक्षिण अफ्रीका]
      solution: भारत दुबई में चार विकेट से जीता। सेमीफाइनल में उसने ऑस्ट्रेलिया को हराया था।
  - id: recent-events-040
    topicId: recent-sports-and-awards
    level: medium
    en:
      stem: India won which world team title in badminton for the first time in 2022?
      options: [Thomas Cup, Uber Cup, Sudirman Cup, Suhandinata Cup]
      solution: The men’s team beat Indonesia in the final at Bangkok. The Sudirman Cup is for mixed teams.
    hi:
      stem: 2022 में भारत ने बैडमिंटन का कौन-सा विश्व टीम खिताब पहली बार जीता?
      options: [थॉमस कप, उबेर कप, सुदीरमन कप, सुहांदिनाता कप]
      solution: पुरुष टीम ने बैंकॉक में फाइनल में इंडोनेशिया को हराया। सुदीरमन कप मिश्रित टीमों का है।
  - id: recent-events-041
    topicId: recent-national-events
    level: hard
    en:
      stem: What did ISRO’s SpaDeX mission demonstrate in January 2025?
      options: [Docking of two satellites, Landing of a reusable rocket, Escape of a crew capsule, Return of a lunar sample]
      solution: India became the fourth country to dock craft in orbit. The skill is needed for a space station.
    hi:
      stem: जनवरी 2025 में इसरो के स्पेडेक्स मिशन ने क्या प्रदर्शित किया?
      options: [दो उपग्रहों की डॉकिंग, पुनः प्रयोज्य रॉकेट की लैंडिंग, क्रू कैप्सूल का बचाव, चंद्र नमूने की वापसी]
      solution: भारत कक्षा में यान जोड़ने वाला चौथा देश बना। अंतरिक्ष स्टेशन के लिए यह तकनीक आवश्यक है।
  - id: recent-events-042
    topicId: recent-national-events
    level: hard
    en:
      stem: Which company launched Vikram-S, India’s first privately built rocket, in 2022?
      options: [Skyroot Aerospace, Agnikul Cosmos, Dhruva Space, Bellatrix Aerospace]
      solution: The Hyderabad firm flew it on a suborbital mission named Prarambh. Agnikul flew its own rocket in 2024.
    hi:
      stem: 2022 में भारत का पहला निजी रॉकेट विक्रम-एस किस कंपनी ने छोड़ा?
      options: [स्काईरूट एयरोस्पेस, अग्निकुल कॉसमॉस, ध्रुव स्पेस, बेलाट्रिक्स एयरोस्पेस]
      solution: हैदराबाद की इस कंपनी की उपकक्षीय उड़ान का नाम ‘प्रारंभ’ था। अग्निकुल ने अपना रॉकेट 2024 में छोड़ा।
  - id: recent-events-043
    topicId: recent-national-events
    level: hard
    en:
      stem: Mission Divyastra in March 2024 tested multiple warheads on which missile?
      options: [Agni-V, Prithvi-II, BrahMos, Nirbhay]
      solution: The test proved MIRV technology. It lets one missile strike several separate targets.
    hi:
      stem: मार्च 2024 के मिशन दिव्यास्त्र में किस मिसाइल पर अनेक आयुधों का परीक्षण हुआ?
      options: [अग्नि-V, पृथ्वी-II, ब्रह्मोस, निर्भय]
      solution: इसमें MIRV तकनीक परखी गई। इससे एक मिसाइल कई अलग लक्ष्यों पर प्रहार कर सकती है।
  - id: recent-events-044
    topicId: recent-national-events
    level: hard
    en:
      stem: Who was appointed chairman of the Sixteenth Finance Commission in December 2023?
      options: [Arvind Panagariya, N. K. Singh, Bibek Debroy, Arvind Subramanian]
      solution: He had been the first Vice-Chairman of NITI Aayog. N. K. Singh chaired the Fifteenth Commission.
    hi:
      stem: दिसंबर 2023 में सोलहवें वित्त आयोग का अध्यक्ष किसे नियुक्त किया गया?
      options: [अरविंद पनगढ़िया, एन. के. सिंह, बिबेक देबरॉय, अरविंद सुब्रमण्यन]
      solution: वे नीति आयोग के पहले उपाध्यक्ष रहे थे। पंद्रहवें आयोग के अध्यक्ष एन. के. सिंह थे।
  - id: recent-events-045
    topicId: recent-national-events
    level: hard
    en:
      stem: The Moidams, made a World Heritage Site in 2024, are burial mounds of which dynasty?
      options: [Ahom, Kakatiya, Hoysala, Manikya]
      solution: They stand at Charaideo in Assam. They were the first cultural site of the North-East on the list.
    hi:
      stem: 2024 में विश्व धरोहर बने ‘मोइदाम’ किस राजवंश के समाधि टीले हैं?
      options: [अहोम, काकतीय, होयसल, माणिक्य]
      solution: ये असम के चराइदेव में हैं। यह सूची में पूर्वोत्तर का पहला सांस्कृतिक स्थल था।
  - id: recent-events-046
    topicId: recent-national-events
    level: hard
    en:
      stem: In which state were 41 workers rescued from the Silkyara tunnel in 2023?
      options: [Uttarakhand, Himachal Pradesh, Sikkim, Arunachal Pradesh]
      solution: They were trapped for 17 days in Uttarkashi district. Rat-hole miners dug the last stretch by hand.
    hi:
      stem: 2023 में किस राज्य की सिलक्यारा सुरंग से 41 श्रमिक बचाए गए?
      options: [उत्तराखंड, हिमाचल प्रदेश, सिक्किम, अरुणाचल प्रदेश]
      solution: वे उत्तरकाशी जिले में 17 दिन फँसे रहे। अंतिम भाग रैट-होल खनिकों ने हाथ से खोदा।
  - id: recent-events-047
    topicId: recent-national-events
    level: hard
    en:
      stem: ISRO built the radar satellite NISAR, launched in July 2025, together with
      options: [NASA, JAXA, ESA, Roscosmos]
      solution: A GSLV launched it from Sriharikota. Its two radars track small changes in land and ice.
    hi:
      stem: जुलाई 2025 में प्रक्षेपित रडार उपग्रह ‘निसार’ इसरो ने किसके साथ बनाया?
      options: [नासा, जाक्सा, ईएसए, रॉसकॉसमॉस]
      solution: इसे श्रीहरिकोटा से जीएसएलवी ने छोड़ा। इसके दो रडार भूमि और बर्फ के सूक्ष्म बदलाव मापते हैं।
  - id: recent-events-048
    topicId: recent-world-events
    level: hard
    en:
      stem: Which country became a full member of BRICS in January 2025?
      options: [Indonesia, Malaysia, Argentina, Türkiye]
      solution: It was the first South-East Asian member. Argentina had been invited earlier but declined.
    hi:
      stem: जनवरी 2025 में कौन-सा देश ब्रिक्स का पूर्ण सदस्य बना?
      options: [इंडोनेशिया, मलेशिया, अर्जेंटीना, तुर्किये]
      solution: यह दक्षिण-पूर्व एशिया से पहला सदस्य था। अर्जेंटीना ने पहले मिला आमंत्रण ठुकरा दिया था।
  - id: recent-events-049
    topicId: recent-world-events
    level: hard
    en:
      stem: Which country was admitted as ASEAN’s eleventh member in 2025?
      options: [Timor-Leste, Papua New Guinea, Bangladesh, Fiji]
      solution: It joined at the Kuala Lumpur summit in October. The previous entrant was Cambodia in 1999.
    hi:
      stem: 2025 में कौन-सा देश आसियान का ग्यारहवाँ सदस्य बना?
      options: [तिमोर-लेस्ते, पापुआ न्यू गिनी, बांग्लादेश, फिजी]
      solution: यह अक्टूबर में कुआलालंपुर सम्मेलन में शामिल हुआ। इससे पहले 1999 में कंबोडिया सदस्य बना था।
  - id: recent-events-050
    topicId: recent-world-events
    level: hard
    en:
      stem: Which mission brought back the first samples from the Moon’s far side in 2024?
      options: [Chang’e-6, Luna-25, Artemis-1, Hayabusa-2]
      solution: The Chinese craft returned in June with nearly two kilograms of material. Russia’s lander had crashed the year before.
    hi:
      stem: 2024 में कौन-सा मिशन चंद्रमा के दूरस्थ भाग से पहले नमूने लाया?
      options: [चांग-ई-6, लूना-25, आर्टेमिस-1, हायाबुसा-2]
      solution: यह चीनी यान जून में लगभग दो किलोग्राम सामग्री लेकर लौटा। रूस का लैंडर पिछले वर्ष दुर्घटनाग्रस्त हो गया था।
  - id: recent-events-051
    topicId: recent-world-events
    level: hard
    en:
      stem: In May 2024 India signed a ten-year contract to run a terminal at which Iranian port?
      options: [Chabahar, Bandar Abbas, Bushehr, Khorramshahr]
      solution: The contract covers the Shahid Beheshti terminal. The port offers a route to Afghanistan that avoids Pakistan.
    hi:
      stem: मई 2024 में भारत ने ईरान के किस बंदरगाह पर टर्मिनल चलाने का दस वर्षीय अनुबंध किया?
      options: [चाबहार, बंदर अब्बास, बुशहर, खुर्रमशहर]
      solution: अनुबंध शाहिद बेहेश्ती टर्मिनल के लिए है। यह बंदरगाह पाकिस्तान से गुजरे बिना अफगानिस्तान तक पहुँचने का मार्ग देता है।
  - id: recent-events-052
    topicId: recent-world-events
    level: hard
    en:
      stem: With which bloc did India sign the Trade and Economic Partnership Agreement in March 2024?
      options: [EFTA, Mercosur, ASEAN, GCC]
      solution: The European Free Trade Association consists of Switzerland, Norway, Iceland and Liechtenstein. None of them is in the European Union.
    hi:
      stem: मार्च 2024 में भारत ने किस समूह के साथ व्यापार एवं आर्थिक साझेदारी समझौता (TEPA) किया?
      options: [EFTA, मर्कोसुर, आसियान, GCC]
      solution: यूरोपीय मुक्त व्यापार संघ में स्विट्जरलैंड, नॉर्वे, आइसलैंड और लिकटेंस्टाइन हैं। इनमें कोई यूरोपीय संघ में नहीं है।
  - id: recent-events-053
    topicId: recent-world-events
    level: hard
    en:
      stem: What did NASA’s DART mission achieve in 2022?
      options: [It changed an asteroid’s orbit, It collected dust from a comet, It flew a helicopter on Mars, It entered the Sun’s outer corona]
      solution: The craft deliberately struck the small asteroid Dimorphos. It was a test of planetary defence.
    hi:
      stem: 2022 में नासा के डार्ट मिशन ने क्या किया?
      options: [क्षुद्रग्रह की कक्षा बदली, धूमकेतु की धूल इकट्ठी की, मंगल पर हेलिकॉप्टर उड़ाया, सूर्य के कोरोना में प्रवेश किया]
      solution: यान को छोटे क्षुद्रग्रह डिमॉर्फोस से जानबूझकर टकराया गया। यह पृथ्वी की रक्षा तकनीक का परीक्षण था।
  - id: recent-events-054
    topicId: recent-sports-and-awards
    level: hard
    en:
      stem: How many medals did India win at the Hangzhou Asian Games held in 2023, as counted at the closing ceremony?
      options: [107, 70, 111, 101]
      solution: The tally included 28 golds and placed India fourth. India won 111 at the Asian Para Games that followed.
    hi:
      stem: 2023 में हुए हांगझोउ एशियाई खेलों के समापन पर भारत के कुल कितने पदक थे?
      options: [107, 70, 111, 101]
      solution: इनमें 28 स्वर्ण थे और भारत चौथे स्थान पर रहा। इसके बाद हुए एशियाई पैरा खेलों में भारत ने 111 पदक जीते।
  - id: recent-events-055
    topicId: recent-sports-and-awards
    level: hard
    en:
      stem: ‘Heart Lamp’, winner of the International Booker Prize in 2025, was translated from
      options: [Kannada, Urdu, Tamil, Malayalam]
      solution: It is a collection of stories by Banu Mushtaq. Deepa Bhasthi translated it.
    hi:
      stem: 2025 की अंतरराष्ट्रीय बुकर विजेता कृति ‘हार्ट लैंप’ किस भाषा से अनूदित है?
      options: [कन्नड़, उर्दू, तमिल, मलयालम]
      solution: यह बानू मुश्ताक का कहानी संग्रह है। इसका अनुवाद दीपा भास्ती ने किया।
  - id: recent-events-056
    topicId: recent-sports-and-awards
    level: hard
    en:
      stem: Who won the FIDE Women’s World Cup in chess in 2025?
      options: [Divya Deshmukh, Koneru Humpy, R. Vaishali, Harika Dronavalli]
      solution: She beat Koneru Humpy in an all-Indian final at Batumi, Georgia. The win also made her a grandmaster.
    hi:
      stem: 2025 में शतरंज का फिडे महिला विश्व कप किसने जीता?
      options: [दिव्या देशमुख, कोनेरू हम्पी, आर. वैशाली, हरिका द्रोणावल्ली]
      solution: उन्होंने जॉर्जिया के बातुमी में फाइनल में भारत की ही कोनेरू हम्पी को हराया। इस जीत से वे ग्रैंडमास्टर भी बनीं।
  - id: recent-events-057
    topicId: recent-sports-and-awards
    level: hard
    en:
      stem: Which Hindi writer was named for the Jnanpith Award in March 2025?
      options: [Vinod Kumar Shukla, Ashok Vajpeyi, Uday Prakash, Kashinath Singh]
      solution: He was the first winner from Chhattisgarh. His novels include ‘Naukar Ki Kameez’.
    hi:
      stem: मार्च 2025 में किस हिंदी लेखक को ज्ञानपीठ पुरस्कार देने की घोषणा हुई?
      options: [विनोद कुमार शुक्ल, अशोक वाजपेयी, उदय प्रकाश, काशीनाथ सिंह]
      solution: वे छत्तीसगढ़ से पहले विजेता थे। ‘नौकर की कमीज’ उनका प्रसिद्ध उपन्यास है।
  - id: recent-events-058
    topicId: recent-sports-and-awards
    level: hard
    en:
      stem: In which city did Neeraj Chopra win the World Athletics Championships gold in 2023?
      options: [Budapest, Eugene, Doha, Lausanne]
      solution: His throw of 88.17 m brought India its first world title in athletics. He had taken silver at Eugene a year earlier.
    hi:
      stem: नीरज चोपड़ा ने 2023 में विश्व एथलेटिक्स चैंपियनशिप का स्वर्ण किस शहर में जीता?
      options: [बुडापेस्ट, यूजीन, दोहा, लुसाने]
      solution: 88.17 m के थ्रो से भारत को एथलेटिक्स का पहला विश्व खिताब मिला। एक वर्ष पहले यूजीन में उन्होंने रजत जीता था।
  - id: recent-events-059
    topicId: recent-sports-and-awards
    level: hard
    en:
      stem: Who directed ‘All We Imagine as Light’, which won the Grand Prix at Cannes in 2024?
      options: [Payal Kapadia, Kiran Rao, Rima Das, Kartiki Gonsalves]
      solution: The film follows two nurses from Kerala in Mumbai. The Grand Prix is the festival’s second-highest prize.
    hi:
      stem: 2024 में कान में ग्रां प्री जीतने वाली ‘ऑल वी इमेजिन ऐज लाइट’ की निर्देशक कौन हैं?
      options: [पायल कपाड़िया, किरण राव, रीमा दास, कार्तिकी गोंजाल्विस]
      solution: फिल्म मुंबई में रहने वाली केरल की दो नर्सों पर है। ग्रां प्री इस समारोह का दूसरा सबसे बड़ा पुरस्कार है।
  - id: recent-events-060
    topicId: recent-sports-and-awards
    level: hard
    en:
      stem: Which Indian won a gold medal in archery at the Paralympics of 2024?
      options: [Harvinder Singh, Sheetal Devi, Rakesh Kumar, Sumit Antil]
      solution: He won the men’s individual recurve event. Sheetal Devi and Rakesh Kumar took a mixed team bronze.
    hi:
      stem: 2024 के पैरालंपिक में किस भारतीय ने तीरंदाजी का स्वर्ण जीता?
      options: [हरविंदर सिंह, शीतल देवी, राकेश कुमार, सुमित अंतिल]
      solution: उन्होंने पुरुष व्यक्तिगत रिकर्व स्पर्धा जीती। शीतल देवी और राकेश कुमार ने मिश्रित टीम कांस्य जीता।
  - id: recent-events-061
    topicId: recent-national-events
    level: advanced
    en:
      stem: "Which of these statements about the women’s reservation amendment passed in 2023 is or are correct?\nI. It reserves a third of Lok Sabha seats.\nII. It covers the Rajya Sabha.\nIII. It covers state Legislative Assemblies."
      options: [I and III only, I only, I and II only, All three]
      solution: The Nari Shakti Vandan Adhiniyam covers the Lok Sabha and the Assemblies, including Delhi’s. It leaves out the Rajya Sabha and Legislative Councils.
    hi:
      stem: "2023 में पारित महिला आरक्षण संशोधन के बारे में कौन-सा/से कथन सही है/हैं?\nI. यह लोकसभा की एक-तिहाई सीटें आरक्षित करता है।\nII. यह राज्यसभा पर लागू है।\nIII. यह राज्य विधानसभाओं पर लागू है।"
      options: [केवल I और III, केवल I, केवल I और II, तीनों]
      solution: नारी शक्ति वंदन अधिनियम लोकसभा और दिल्ली सहित विधानसभाओं के लिए है। राज्यसभा और विधान परिषदें इसमें नहीं हैं।
  - id: recent-events-062
    topicId: recent-national-events
    level: advanced
    en:
      stem: Operations Kaveri (2023), Ajay (2023) and Brahma (2025) concerned respectively
      options: ["Sudan, Israel, Myanmar", "Sudan, Türkiye, Nepal", "Yemen, Israel, Nepal", "Yemen, Türkiye, Myanmar"]
      solution: Kaveri and Ajay brought Indians home from Sudan and Israel. Brahma sent earthquake relief to Myanmar.
    hi:
      stem: ऑपरेशन कावेरी (2023), अजय (2023) और ब्रह्मा (2025) क्रमशः किन देशों से संबंधित थे?
      options: ["सूडान, इजराइल, म्यांमार", "सूडान, तुर्किये, नेपाल", "यमन, इजराइल, नेपाल", "यमन, तुर्किये, म्यांमार"]
      solution: कावेरी और अजय से भारतीयों को सूडान और इजराइल से लाया गया। ब्रह्मा में म्यांमार को भूकंप राहत भेजी गई।
  - id: recent-events-063
    topicId: recent-national-events
    level: advanced
    en:
      stem: "Arrange these events of 2022 to 2025, earliest first.\nP. Opening of the new Parliament building\nQ. Launch of 5G services in India\nR. Opening of Mumbai’s Atal Setu\nS. Opening of the new Pamban rail bridge"
      options: [Q–P–R–S, Q–R–P–S, P–Q–S–R, P–S–Q–R]
      solution: The telecom launch came in October 2022 and the Parliament building in May 2023. Atal Setu opened in January 2024 and the Pamban bridge in April 2025.
    hi:
      stem: "2022 से 2025 की इन घटनाओं को पहले से बाद के क्रम में रखिए।\nP. नए संसद भवन का उद्घाटन\nQ. भारत में 5G सेवा का आरंभ\nR. मुंबई के अटल सेतु का उद्घाटन\nS. नए पंबन रेल पुल का उद्घाटन"
      options: [Q–P–R–S, Q–R–P–S, P–Q–S–R, P–S–Q–R]
      solution: दूरसंचार सेवा अक्टूबर 2022 में और संसद भवन मई 2023 में आरंभ हुआ। अटल सेतु जनवरी 2024 और पंबन पुल अप्रैल 2025 में खुला।
  - id: recent-events-064
    topicId: recent-national-events
    level: advanced
    en:
      stem: "Which of these were approved as classical languages in October 2024?\nI. Marathi and Bengali\nII. Pali and Prakrit\nIII. Maithili and Manipuri"
      options: [I and II only, I and III only, II and III only, All three]
      solution: The five added were Marathi, Pali, Prakrit, Assamese and Bengali. They raised the total to eleven.
    hi:
      stem: "अक्टूबर 2024 में इनमें से किन्हें शास्त्रीय भाषा का दर्जा मिला?\nI. मराठी और बांग्ला\nII. पालि और प्राकृत\nIII. मैथिली और मणिपुरी"
      options: [केवल I और II, केवल I और III, केवल II और III, तीनों]
      solution: मराठी, पालि, प्राकृत, असमिया और बांग्ला, ये पाँच भाषाएँ जोड़ी गईं। इससे कुल संख्या ग्यारह हुई।
  - id: recent-events-065
    topicId: recent-national-events
    level: advanced
    en:
      stem: "Which of these statements about the criminal laws in force from July 2024 is or are correct?\nI. The Bharatiya Nyaya Sanhita replaced the Code of Criminal Procedure.\nII. A new law replaced the Indian Evidence Act.\nIII. Community service was introduced as a punishment."
      options: [II and III only, III only, I and II only, I and III only]
      solution: The Nyaya Sanhita replaced the Indian Penal Code and added community service. The procedure code gave way to the Nagarik Suraksha Sanhita.
    hi:
      stem: "जुलाई 2024 से लागू आपराधिक कानूनों के बारे में कौन-सा/से कथन सही है/हैं?\nI. भारतीय न्याय संहिता ने दंड प्रक्रिया संहिता का स्थान लिया।\nII. पुराने साक्ष्य अधिनियम के स्थान पर नया कानून आया।\nIII. सामुदायिक सेवा को दंड के रूप में जोड़ा गया।"
      options: [केवल II और III, केवल III, केवल I और II, केवल I और III]
      solution: न्याय संहिता ने भारतीय दंड संहिता का स्थान लिया और सामुदायिक सेवा जोड़ी। दंड प्रक्रिया संहिता की जगह नागरिक सुरक्षा संहिता आई।
  - id: recent-events-066
    topicId: recent-national-events
    level: advanced
    en:
      stem: "Arrange these Chief Justices of India of 2022 to 2025 in order of taking office.\nP. U. U. Lalit\nQ. B. R. Gavai\nR. Sanjiv Khanna\nS. D. Y. Chandrachud"
      options: [P–S–R–Q, S–P–R–Q, P–S–Q–R, S–P–Q–R]
      solution: Lalit took office in August 2022 and Chandrachud that November. Khanna followed in November 2024 and Gavai in May 2025.
    hi:
      stem: "2022 से 2025 के बीच भारत के इन मुख्य न्यायाधीशों को पद ग्रहण के क्रम में रखिए।\nP. यू. यू. ललित\nQ. बी. आर. गवई\nR. संजीव खन्ना\nS. डी. वाई. चंद्रचूड़"
      options: [P–S–R–Q, S–P–R–Q, P–S–Q–R, S–P–Q–R]
      solution: ललित ने अगस्त 2022 में और चंद्रचूड़ ने उसी नवंबर में पद सँभाला। खन्ना नवंबर 2024 और गवई मई 2025 में आए।
  - id: recent-events-067
    topicId: recent-national-events
    level: advanced
    en:
      stem: PM Vishwakarma (2023), PM-JANMAN (2023) and PM Surya Ghar (2024) are aimed respectively at
      options: ["artisans, vulnerable tribes, rooftop solar", "artisans, street vendors, solar farm pumps", "engineers, vulnerable tribes, solar farm pumps", "engineers, street vendors, rooftop solar"]
      solution: Vishwakarma supports traditional trades, and JANMAN serves particularly vulnerable tribal groups. Surya Ghar subsidises solar panels on homes.
    hi:
      stem: पीएम विश्वकर्मा (2023), पीएम-जनमन (2023) और पीएम सूर्य घर (2024) क्रमशः किनसे संबंधित हैं?
      options: ["कारीगर, कमजोर जनजातियाँ, छत पर सौर ऊर्जा", "कारीगर, रेहड़ी वाले, खेतों के सौर पंप", "अभियंता, कमजोर जनजातियाँ, खेतों के सौर पंप", "अभियंता, रेहड़ी वाले, छत पर सौर ऊर्जा"]
      solution: विश्वकर्मा पारंपरिक शिल्पों और जनमन विशेष रूप से कमजोर जनजातीय समूहों के लिए है। सूर्य घर में घरों के सौर पैनल पर अनुदान मिलता है।
  - id: recent-events-068
    topicId: recent-world-events
    level: advanced
    en:
      stem: The UN climate conferences of 2022, 2023 and 2024 were held respectively in
      options: ["Egypt, UAE, Azerbaijan", "Egypt, Qatar, Brazil", "Britain, UAE, Brazil", "Britain, Qatar, Azerbaijan"]
      solution: They met at Sharm el-Sheikh, Dubai and Baku. Belém in Brazil hosted in 2025.
    hi:
      stem: 2022, 2023 और 2024 के संयुक्त राष्ट्र जलवायु सम्मेलन क्रमशः कहाँ हुए?
      options: ["मिस्र, यूएई, अजरबैजान", "मिस्र, कतर, ब्राजील", "ब्रिटेन, यूएई, ब्राजील", "ब्रिटेन, कतर, अजरबैजान"]
      solution: ये शर्म अल-शेख, दुबई और बाकू में हुए। 2025 की मेजबानी ब्राजील के बेलेम ने की।
  - id: recent-events-069
    topicId: recent-world-events
    level: advanced
    en:
      stem: The G20 summits of 2022, 2024 and 2025 were hosted respectively by
      options: ["Indonesia, Brazil, South Africa", "Indonesia, Argentina, United States", "Italy, Brazil, United States", "Italy, Argentina, South Africa"]
      solution: They met at Bali, Rio de Janeiro and Johannesburg. The last was the first such summit in Africa.
    hi:
      stem: 2022, 2024 और 2025 के G20 शिखर सम्मेलनों के मेजबान क्रमशः कौन थे?
      options: ["इंडोनेशिया, ब्राजील, दक्षिण अफ्रीका", "इंडोनेशिया, अर्जेंटीना, अमेरिका", "इटली, ब्राजील, अमेरिका", "इटली, अर्जेंटीना, दक्षिण अफ्रीका"]
      solution: ये बाली, रियो डि जेनेरो और जोहानिसबर्ग में हुए। अंतिम सम्मेलन अफ्रीका में ऐसा पहला आयोजन था।
  - id: recent-events-070
    topicId: recent-world-events
    level: advanced
    en:
      stem: Giorgia Meloni (2022), Claudia Sheinbaum (2024) and Sanae Takaichi (2025) became the first women to lead the governments respectively of
      options: ["Italy, Mexico, Japan", "Italy, Chile, South Korea", "Spain, Mexico, South Korea", "Spain, Chile, Japan"]
      solution: Meloni and Takaichi became Prime Ministers of Italy and Japan. Sheinbaum became President of Mexico.
    hi:
      stem: जॉर्जिया मेलोनी (2022), क्लाउडिया शीनबाम (2024) और सानाए ताकाइची (2025) क्रमशः किन देशों की पहली महिला शासनाध्यक्ष बनीं?
      options: ["इटली, मेक्सिको, जापान", "इटली, चिली, दक्षिण कोरिया", "स्पेन, मेक्सिको, दक्षिण कोरिया", "स्पेन, चिली, जापान"]
      solution: मेलोनी इटली की और ताकाइची जापान की प्रधानमंत्री बनीं। शीनबाम मेक्सिको की राष्ट्रपति बनीं।
  - id: recent-events-071
    topicId: recent-world-events
    level: advanced
    en:
      stem: "Which of these were announced or launched alongside the G20 summit of September 2023?\nI. Global Biofuels Alliance\nII. Coalition for Disaster Resilient Infrastructure\nIII. India–Middle East–Europe Economic Corridor"
      options: [I and III only, I and II only, II and III only, All three]
      solution: The biofuels alliance and the corridor both date from that summit. The disaster coalition was launched in 2019.
    hi:
      stem: "सितंबर 2023 के G20 शिखर सम्मेलन के अवसर पर इनमें से किनकी घोषणा या शुरुआत हुई?\nI. वैश्विक जैव ईंधन गठबंधन\nII. आपदा रोधी अवसंरचना गठबंधन\nIII. भारत–मध्य पूर्व–यूरोप आर्थिक गलियारा"
      options: [केवल I और III, केवल I और II, केवल II और III, तीनों]
      solution: जैव ईंधन गठबंधन और गलियारा दोनों इसी सम्मेलन के समय घोषित हुए। आपदा रोधी गठबंधन 2019 में बना था।
  - id: recent-events-072
    topicId: recent-world-events
    level: advanced
    en:
      stem: "Arrange India’s trade agreements of 2022 to 2025 in order of signing.\nP. With the United Kingdom\nQ. With the UAE\nR. With Australia"
      options: [Q–R–P, R–Q–P, Q–P–R, P–Q–R]
      solution: The UAE agreement was signed in February 2022 and the Australian one that April. The British agreement followed in July 2025.
    hi:
      stem: "2022 से 2025 के भारत के व्यापार समझौतों को हस्ताक्षर के क्रम में रखिए।\nP. ब्रिटेन के साथ\nQ. यूएई के साथ\nR. ऑस्ट्रेलिया के साथ"
      options: [Q–R–P, R–Q–P, Q–P–R, P–Q–R]
      solution: यूएई से समझौता फरवरी 2022 में और ऑस्ट्रेलिया से उसी अप्रैल में हुआ। ब्रिटेन से समझौता जुलाई 2025 में हुआ।
  - id: recent-events-073
    topicId: recent-world-events
    level: advanced
    en:
      stem: "Which statements about India’s neighbours are correct?\nI. Mohamed Muizzu became President of the Maldives in 2023.\nII. Anura Kumara Dissanayake became President of Sri Lanka in 2024.\nIII. Tshering Tobgay became Prime Minister of Bhutan in 2024."
      options: [All three, I and II only, I and III only, II and III only]
      solution: Muizzu succeeded Ibrahim Solih, and Dissanayake succeeded Ranil Wickremesinghe. Tobgay returned for a second term.
    hi:
      stem: "भारत के पड़ोसियों के बारे में कौन-से कथन सही हैं?\nI. मोहम्मद मुइज्जू 2023 में मालदीव के राष्ट्रपति बने।\nII. अनुरा कुमारा दिसानायके 2024 में श्रीलंका के राष्ट्रपति बने।\nIII. शेरिंग तोबगे 2024 में भूटान के प्रधानमंत्री बने।"
      options: [तीनों, केवल I और II, केवल I और III, केवल II और III]
      solution: मुइज्जू ने इब्राहिम सोलिह का और दिसानायके ने रानिल विक्रमसिंघे का स्थान लिया। तोबगे दूसरी बार प्रधानमंत्री बने।
  - id: recent-events-074
    topicId: recent-world-events
    level: advanced
    en:
      stem: The BRICS summits of 2023, 2024 and 2025 were held respectively in
      options: ["Johannesburg, Kazan, Rio de Janeiro", "Johannesburg, Moscow, Brasília", "Beijing, Kazan, Brasília", "Beijing, Moscow, Rio de Janeiro"]
      solution: South Africa, Russia and Brazil held the chair in turn. The Johannesburg summit invited new members to join.
    hi:
      stem: 2023, 2024 और 2025 के ब्रिक्स शिखर सम्मेलन क्रमशः कहाँ हुए?
      options: ["जोहानिसबर्ग, कजान, रियो डि जेनेरो", "जोहानिसबर्ग, मॉस्को, ब्रासीलिया", "बीजिंग, कजान, ब्रासीलिया", "बीजिंग, मॉस्को, रियो डि जेनेरो"]
      solution: दक्षिण अफ्रीका, रूस और ब्राजील बारी-बारी से अध्यक्ष रहे। जोहानिसबर्ग सम्मेलन में नए सदस्यों को आमंत्रित किया गया।
  - id: recent-events-075
    topicId: recent-sports-and-awards
    level: advanced
    en:
      stem: "Arrange these Nobel Peace laureates of 2023 to 2025, earliest first.\nP. Nihon Hidankyo\nQ. María Corina Machado\nR. Narges Mohammadi"
      options: [R–P–Q, P–R–Q, R–Q–P, Q–R–P]
      solution: Mohammadi of Iran won in 2023 and the Japanese atomic bomb survivors’ group in 2024. Machado of Venezuela won in 2025.
    hi:
      stem: "2023 से 2025 के इन नोबेल शांति विजेताओं को पहले से बाद के क्रम में रखिए।\nP. निहोन हिदानक्यो\nQ. मारिया कोरिना मचाडो\nR. नरगिस मोहम्मदी"
      options: [R–P–Q, P–R–Q, R–Q–P, Q–R–P]
      solution: ईरान की मोहम्मदी को 2023 में और जापान के परमाणु बम पीड़ितों के संगठन को 2024 में पुरस्कार मिला। वेनेजुएला की मचाडो को 2025 में मिला।
  - id: recent-events-076
    topicId: recent-sports-and-awards
    level: advanced
    en:
      stem: "Which of these statements about India at the Olympics of 2024 is or are correct?\nI. The men’s hockey team won silver.\nII. Aman Sehrawat won a medal in wrestling.\nIII. Lakshya Sen won a medal in badminton."
      options: [II only, I and II only, I and III only, II and III only]
      solution: The hockey team beat Spain for bronze, and Sehrawat won a freestyle bronze. Lakshya Sen finished fourth.
    hi:
      stem: "2024 के ओलंपिक में भारत के बारे में कौन-सा/से कथन सही है/हैं?\nI. पुरुष हॉकी टीम ने रजत जीता।\nII. अमन सहरावत ने कुश्ती में पदक जीता।\nIII. लक्ष्य सेन ने बैडमिंटन में पदक जीता।"
      options: [केवल II, केवल I और II, केवल I और III, केवल II और III]
      solution: हॉकी टीम ने स्पेन को हराकर और सहरावत ने फ्रीस्टाइल में कांस्य जीता। लक्ष्य सेन चौथे स्थान पर रहे।
  - id: recent-events-077
    topicId: recent-sports-and-awards
    level: advanced
    en:
      stem: The Dadasaheb Phalke Awards presented in 2023, 2024 and 2025 went respectively to
      options: ["Waheeda Rehman, Mithun Chakraborty, Mohanlal", "Waheeda Rehman, Rajinikanth, Mammootty", "Asha Parekh, Mithun Chakraborty, Mammootty", "Asha Parekh, Rajinikanth, Mohanlal"]
      solution: Each was presented at that year’s National Film Awards ceremony. Asha Parekh had received hers in 2022.
    hi:
      stem: 2023, 2024 और 2025 में प्रदान किए गए दादासाहेब फाल्के पुरस्कार क्रमशः किन्हें मिले?
      options: ["वहीदा रहमान, मिथुन चक्रवर्ती, मोहनलाल", "वहीदा रहमान, रजनीकांत, ममूटी", "आशा पारेख, मिथुन चक्रवर्ती, ममूटी", "आशा पारेख, रजनीकांत, मोहनलाल"]
      solution: ये उन वर्षों के राष्ट्रीय फिल्म पुरस्कार समारोहों में दिए गए। आशा पारेख को यह 2022 में मिला था।
  - id: recent-events-078
    topicId: recent-sports-and-awards
    level: advanced
    en:
      stem: "Which of these statements about the Chess Olympiad is or are correct?\nI. India hosted it in 2022.\nII. Uzbekistan won the open section in 2022.\nIII. India won both the open and women’s sections in 2024."
      options: [All three, I and III only, II and III only, III only]
      solution: Uzbekistan won the open section at Mamallapuram near Chennai. India took both golds at Budapest two years later.
    hi:
      stem: "शतरंज ओलंपियाड के बारे में कौन-सा/से कथन सही है/हैं?\nI. 2022 में भारत इसका मेजबान था।\nII. 2022 में उज्बेकिस्तान ने ओपन वर्ग जीता।\nIII. 2024 में भारत ने ओपन और महिला दोनों वर्ग जीते।"
      options: [तीनों, केवल I और III, केवल II और III, केवल III]
      solution: चेन्नई के पास मामल्लपुरम में ओपन वर्ग उज्बेकिस्तान ने जीता था। दो वर्ष बाद बुडापेस्ट में भारत ने दोनों स्वर्ण जीते।
  - id: recent-events-079
    topicId: recent-sports-and-awards
    level: advanced
    en:
      stem: The Nobel Prizes of 2024 in physics, chemistry and medicine honoured work respectively on
      options: ["neural networks, protein structure, microRNA", "neural networks, quantum dots, mRNA vaccines", "attosecond pulses, protein structure, mRNA vaccines", "attosecond pulses, quantum dots, microRNA"]
      solution: Hopfield and Hinton won in physics, and Baker, Hassabis and Jumper in chemistry. Ambros and Ruvkun won for discovering microRNA.
    hi:
      stem: 2024 के भौतिकी, रसायन और चिकित्सा के नोबेल क्रमशः किन विषयों पर शोध के लिए मिले?
      options: ["न्यूरल नेटवर्क, प्रोटीन संरचना, माइक्रो-आरएनए", "न्यूरल नेटवर्क, क्वांटम डॉट, एम-आरएनए टीके", "एटोसेकंड स्पंद, प्रोटीन संरचना, एम-आरएनए टीके", "एटोसेकंड स्पंद, क्वांटम डॉट, माइक्रो-आरएनए"]
      solution: भौतिकी में हॉपफील्ड और हिंटन तथा रसायन में बेकर, हसाबिस और जम्पर विजेता रहे। एम्ब्रोस और रुवकुन ने माइक्रो-आरएनए खोजा था।
  - id: recent-events-080
    topicId: recent-sports-and-awards
    level: advanced
    en:
      stem: The National Games held in 2022, 2023 and 2025 were hosted respectively by
      options: ["Gujarat, Goa, Uttarakhand", "Gujarat, Odisha, Meghalaya", "Kerala, Goa, Meghalaya", "Kerala, Odisha, Uttarakhand"]
      solution: Gujarat revived the Games after a gap of seven years. Goa and Uttarakhand then hosted them for the first time.
    hi:
      stem: 2022, 2023 और 2025 में हुए राष्ट्रीय खेलों के मेजबान क्रमशः कौन थे?
      options: ["गुजरात, गोवा, उत्तराखंड", "गुजरात, ओडिशा, मेघालय", "केरल, गोवा, मेघालय", "केरल, ओडिशा, उत्तराखंड"]
      solution: गुजरात में ये खेल सात वर्ष के अंतराल के बाद हुए। फिर गोवा और उत्तराखंड ने पहली बार मेजबानी की।
  - id: recent-events-081
    topicId: recent-national-events
    level: easy
    reserved: true
    en:
      stem: What new name was given to Delhi’s Rajpath in 2022?
      options: [Kartavya Path, Shakti Path, Lok Kalyan Marg, Amrit Path]
      solution: The avenue runs from Rashtrapati Bhavan to India Gate. A statue of Subhas Chandra Bose was unveiled at its opening.
    hi:
      stem: 2022 में दिल्ली के राजपथ को क्या नया नाम दिया गया?
      options: [कर्तव्य पथ, शक्ति पथ, लोक कल्याण मार्ग, अमृत पथ]
      solution: यह मार्ग राष्ट्रपति भवन से इंडिया गेट तक है। उद्घाटन पर सुभाष चंद्र बोस की प्रतिमा का अनावरण भी हुआ।
  - id: recent-events-082
    topicId: recent-world-events
    level: easy
    reserved: true
    en:
      stem: Who became the British monarch in September 2022?
      options: [Charles III, William V, George VII, Edward IX]
      solution: He succeeded Elizabeth II, who had reigned for seventy years. His coronation was held in May 2023.
    hi:
      stem: सितंबर 2022 में ब्रिटेन के सम्राट कौन बने?
      options: [चार्ल्स III, विलियम V, जॉर्ज VII, एडवर्ड IX]
      solution: वे सत्तर वर्ष राज करने वाली एलिजाबेथ द्वितीय के उत्तराधिकारी बने। राज्याभिषेक मई 2023 में हुआ।
  - id: recent-events-083
    topicId: recent-sports-and-awards
    level: easy
    reserved: true
    en:
      stem: Who scored his fiftieth ODI century during the World Cup of 2023?
      options: [Virat Kohli, Rohit Sharma, David Warner, Kane Williamson]
      solution: He reached it in the semi-final against New Zealand in Mumbai. It took him past Sachin Tendulkar’s 49.
    hi:
      stem: 2023 के विश्व कप में किसने अपना पचासवाँ एकदिवसीय शतक बनाया?
      options: [विराट कोहली, रोहित शर्मा, डेविड वॉर्नर, केन विलियमसन]
      solution: यह शतक मुंबई में न्यूजीलैंड के विरुद्ध सेमीफाइनल में बना। इससे वे सचिन तेंदुलकर के 49 शतकों से आगे निकले।
  - id: recent-events-084
    topicId: recent-national-events
    level: medium
    reserved: true
    en:
      stem: Who became Governor of the Reserve Bank of India in December 2024?
      options: [Sanjay Malhotra, Shaktikanta Das, Michael Patra, Tuhin Kanta Pandey]
      solution: He had been the Union Revenue Secretary. He succeeded Shaktikanta Das.
    hi:
      stem: दिसंबर 2024 में भारतीय रिजर्व बैंक के गवर्नर कौन बने?
      options: [संजय मल्होत्रा, शक्तिकांत दास, माइकल पात्रा, तुहिन कांत पांडेय]
      solution: वे पहले केंद्रीय राजस्व सचिव थे। उन्होंने शक्तिकांत दास का स्थान लिया।
  - id: recent-events-085
    topicId: recent-national-events
    level: medium
    reserved: true
    en:
      stem: On which date did India observe its first National Space Day in 2024?
      options: [23 August, 14 July, 12 August, 22 October]
      solution: It marks the Vikram lander’s touchdown a year earlier. The site was named Shiv Shakti Point.
    hi:
      stem: 2024 में भारत ने पहला राष्ट्रीय अंतरिक्ष दिवस किस तिथि को मनाया?
      options: [23 अगस्त, 14 जुलाई, 12 अगस्त, 22 अक्टूबर]
      solution: एक वर्ष पहले इसी दिन विक्रम लैंडर उतरा था। उस स्थान का नाम शिव शक्ति पॉइंट रखा गया।
  - id: recent-events-086
    topicId: recent-national-events
    level: medium
    reserved: true
    en:
      stem: What new name for Port Blair was announced in 2024?
      options: [Sri Vijaya Puram, Swaraj Dweep, Shaheed Dweep, Subhas Chandra Nagar]
      solution: The city is the capital of the Andaman and Nicobar Islands. Swaraj Dweep is the former Havelock Island.
    hi:
      stem: 2024 में पोर्ट ब्लेयर का क्या नया नाम घोषित हुआ?
      options: [श्री विजयपुरम, स्वराज द्वीप, शहीद द्वीप, सुभाष चंद्र नगर]
      solution: यह अंडमान और निकोबार द्वीपसमूह की राजधानी है। स्वराज द्वीप हैवलॉक द्वीप का नया नाम है।
  - id: recent-events-087
    topicId: recent-sports-and-awards
    level: medium
    reserved: true
    en:
      stem: Which team won the first Women’s Premier League in 2023?
      options: [Mumbai Indians, Delhi Capitals, UP Warriorz, Gujarat Giants]
      solution: Mumbai beat Delhi Capitals in the final. Five teams played in that first season.
    hi:
      stem: 2023 में पहली महिला प्रीमियर लीग किस टीम ने जीती?
      options: [मुंबई इंडियंस, दिल्ली कैपिटल्स, यूपी वॉरियर्स, गुजरात जायंट्स]
      solution: मुंबई ने फाइनल में दिल्ली कैपिटल्स को हराया। पहले सत्र में पाँच टीमें खेलीं।
  - id: recent-events-088
    topicId: recent-world-events
    level: medium
    reserved: true
    en:
      stem: India sent earthquake relief under Operation Dost in 2023 to
      options: [Türkiye and Syria, Nepal and Bhutan, Morocco and Libya, Iran and Afghanistan]
      solution: The earthquake struck in February. India sent rescue teams, medicines and an Army field hospital.
    hi:
      stem: 2023 में ऑपरेशन दोस्त के अंतर्गत भारत ने भूकंप राहत कहाँ भेजी?
      options: [तुर्किये और सीरिया, नेपाल और भूटान, मोरक्को और लीबिया, ईरान और अफगानिस्तान]
      solution: यह भूकंप फरवरी में आया था। भारत ने बचाव दल, दवाएँ और सेना का फील्ड अस्पताल भेजा।
  - id: recent-events-089
    topicId: recent-sports-and-awards
    level: hard
    reserved: true
    en:
      stem: Han Kang, the Nobel laureate in literature of 2024, is from
      options: [South Korea, China, Vietnam, Singapore]
      solution: She was the first Asian woman to win the literature prize. Her novels include ‘The Vegetarian’.
    hi:
      stem: 2024 की साहित्य नोबेल विजेता हान कांग किस देश की हैं?
      options: [दक्षिण कोरिया, चीन, वियतनाम, सिंगापुर]
      solution: वे साहित्य का नोबेल पाने वाली पहली एशियाई महिला हैं। ‘द वेजिटेरियन’ उनका चर्चित उपन्यास है।
  - id: recent-events-090
    topicId: recent-national-events
    level: hard
    reserved: true
    en:
      stem: The Sela Tunnel, opened in 2024, gives all-weather access to
      options: [Tawang, Leh, Gangtok, Kargil]
      solution: The Border Roads Organisation built it in Arunachal Pradesh. It bypasses the snowbound Sela Pass.
    hi:
      stem: 2024 में खुली सेला सुरंग से कहाँ तक हर मौसम में पहुँचा जा सकता है?
      options: [तवांग, लेह, गंगटोक, कारगिल]
      solution: इसे सीमा सड़क संगठन ने अरुणाचल प्रदेश में बनाया। इससे बर्फीले सेला दर्रे पर नहीं चढ़ना पड़ता।
  - id: recent-events-091
    topicId: recent-world-events
    level: hard
    reserved: true
    en:
      stem: Which Chinese city hosted the SCO leaders’ summit in 2025?
      options: [Tianjin, Qingdao, Shanghai, Chengdu]
      solution: The leaders, including India’s Prime Minister, met there from 31 August. Astana had hosted in 2024.
    hi:
      stem: 2025 में शंघाई सहयोग संगठन के राष्ट्राध्यक्षों का सम्मेलन चीन के किस शहर में हुआ?
      options: [तियानजिन, चिंगदाओ, शंघाई, चेंगदू]
      solution: भारत के प्रधानमंत्री सहित नेता वहाँ 31 अगस्त से मिले। 2024 की मेजबानी अस्ताना ने की थी।
