- id: d-4000
  level: B1
  topic: Home
  title: Three days without heat
  voices: { Yvonne: female, Landlord: male }
  sentences:
    - id: s-4000-00
      speaker: Yvonne
      english: I'm calling again because the heat has been out since Sunday.
      korean: 일요일부터 난방이 안 돼서 다시 전화드려요.
      notes:
        - phrase: has been out
          meaning: (계속) 끊겨 있다
          explanation: 난방, 전기, 인터넷이 안 되는 상태를 be out으로 말해요.
    - id: s-4000-01
      speaker: Landlord
      english: I know, and my usual guy can't come until next week.
      korean: 알아요, 그런데 늘 부르는 기사가 다음 주까지는 못 온대요.
    - id: s-4000-02
      speaker: Yvonne
      english: It's fifty degrees in here, and I've been sleeping in my coat.
      korean: 집 안이 화씨 50도라 코트를 입고 자고 있어요.
    - id: s-4000-03
      speaker: Landlord
      english: Could you get by with a space heater for a few days?
      korean: 며칠만 전기난로로 버티실 수 없을까요?
      notes:
        - phrase: get by with
          meaning: ~으로 그럭저럭 버티다
          explanation: 충분하지는 않아도 있는 것으로 지낸다는 뜻이에요.
    - id: s-4000-04
      speaker: Yvonne
      english: For tonight, yes, but next week just isn't good enough.
      korean: 오늘 밤은 버티겠지만 다음 주는 곤란해요.
    - id: s-4000-05
      speaker: Yvonne
      english: I've found a company that can come out tomorrow morning.
      korean: 내일 아침에 와 줄 수 있는 업체를 제가 찾았어요.
    - id: s-4000-06
      speaker: Landlord
      english: They'll probably charge twice as much as he does.
      korean: 거긴 아마 우리 기사보다 두 배는 받을 텐데요.
    - id: s-4000-07
      speaker: Yvonne
      english: It'll cost you a lot more if the pipes freeze.
      korean: 배관이 얼면 돈이 훨씬 더 들 거예요.
    - id: s-4000-08
      speaker: Landlord
      english: You have a point. Book them and have them bill me.
      korean: 일리가 있네요. 예약하시고 청구는 제 앞으로 하라고 하세요.
      notes:
        - phrase: You have a point
          meaning: 일리가 있다
          explanation: 내키지는 않아도 상대의 논리를 인정할 때 써요.

- id: d-4001
  level: B1
  topic: Home
  title: One thing too many plugged in
  voices: { Lance: male, Odessa: female }
  sentences:
    - id: s-4001-00
      speaker: Lance
      english: Half the kitchen went dark as soon as I turned on the kettle.
      korean: 전기 주전자를 켜자마자 부엌 절반이 깜깜해졌어.
    - id: s-4001-01
      speaker: Odessa
      english: You tripped the breaker, so unplug the toaster before I reset it.
      korean: 차단기가 내려간 거니까 내가 다시 올리기 전에 토스터 플러그를 뽑아.
      notes:
        - phrase: tripped the breaker
          meaning: 차단기가 내려가게 했다
          explanation: trip에는 안전장치를 건드려 작동시킨다는 뜻이 있어요. 경보기에도 써요.

- id: d-4002
  level: B1
  topic: Home
  title: Interviewing a new roommate
  voices: { Corinne: female, Devin: male, Sangho: male-2 }
  sentences:
    - id: s-4002-00
      speaker: Corinne
      english: Now that you've seen the room, can we ask you a few questions?
      korean: 방은 보셨으니까 몇 가지 여쭤봐도 될까요?
    - id: s-4002-01
      speaker: Sangho
      english: Of course, and I've got a couple for you, too.
      korean: 그럼요, 저도 두어 가지 여쭤볼 게 있어요.
    - id: s-4002-02
      speaker: Devin
      english: What does your schedule look like on a normal day?
      korean: 평소 하루 일과가 어떻게 되세요?
    - id: s-4002-03
      speaker: Sangho
      english: I work at a bakery, so I'm out the door by four.
      korean: 빵집에서 일해서 새벽 네 시면 집을 나서요.
      notes:
        - phrase: out the door
          meaning: 집을 나선
          explanation: 준비를 마치고 출발하는 시각을 말할 때 be동사와 함께 써요.
    - id: s-4002-04
      speaker: Devin
      english: I'm a night owl, so we might never see each other.
      korean: 저는 올빼미형이라 서로 얼굴 볼 일이 없을지도 모르겠네요.
    - id: s-4002-05
      speaker: Sangho
      english: That's fine with me, since I can sleep through anything.
      korean: 저는 무슨 소리가 나도 잘 자니까 괜찮아요.
      notes:
        - phrase: sleep through
          meaning: ~에도 안 깨고 자다
          explanation: 알람을 못 듣고 계속 잤을 때도 이 표현을 써요.
    - id: s-4002-06
      speaker: Corinne
      english: Would you call yourself a neat person?
      korean: 본인이 깔끔한 편이라고 생각하세요?
    - id: s-4002-07
      speaker: Sangho
      english: My own room gets messy, but I always clean up after myself.
      korean: 제 방은 어질러지지만 제가 쓴 자리는 꼭 치워요.
      notes:
        - phrase: clean up after myself
          meaning: 내 뒷정리를 하다
          explanation: after 뒤에는 어지른 사람이 와요. 반려견 뒤처리에도 써요.
    - id: s-4002-08
      speaker: Corinne
      english: That's already better than our last roommate.
      korean: 그것만으로도 지난번 룸메이트보다 낫네요.
    - id: s-4002-09
      speaker: Sangho
      english: How do you handle bills and things like toilet paper?
      korean: 공과금이나 화장지 같은 건 어떻게 하세요?
    - id: s-4002-10
      speaker: Devin
      english: We split the bills three ways and each chip in for supplies.
      korean: 공과금은 셋이 나누고 생필품은 각자 조금씩 보태요.
      notes:
        - phrase: chip in
          meaning: 조금씩 돈을 보태다
          explanation: 여럿이 돈을 모아 공동 물품이나 선물을 살 때 써요.
    - id: s-4002-11
      speaker: Sangho
      english: Are there any house rules I should know about?
      korean: 제가 알아야 할 생활 규칙이 있나요?
    - id: s-4002-12
      speaker: Corinne
      english: No smoking, and give us a heads-up before you have guests.
      korean: 금연이고, 손님을 부르기 전엔 미리 알려 주세요.
      notes:
        - phrase: a heads-up
          meaning: 사전 귀띔
          explanation: 허락을 구한다기보다 놀라지 않게 미리 알린다는 느낌이에요.
    - id: s-4002-13
      speaker: Sangho
      english: That all sounds reasonable. When will you make a decision?
      korean: 다 합리적이네요. 결정은 언제 하실 건가요?
    - id: s-4002-14
      speaker: Devin
      english: We're seeing one more person tomorrow afternoon.
      korean: 내일 오후에 한 분 더 만나요.
    - id: s-4002-15
      speaker: Corinne
      english: We'll let you know by Friday either way.
      korean: 어느 쪽이든 금요일까지 알려 드릴게요.
      notes:
        - phrase: either way
          meaning: 어느 쪽이든
          explanation: 결과가 좋든 나쁘든 똑같이 하겠다는 뜻이에요.
    - id: s-4002-16
      speaker: Sangho
      english: Great. I'll send you my current landlord's number tonight.
      korean: 좋아요. 지금 사는 집 주인 연락처를 오늘 밤에 보내 드릴게요.

- id: d-4003
  level: B1
  topic: Home
  title: Repair the fridge or replace it
  voices: { Technician: female, Boyd: male }
  sentences:
    - id: s-4003-00
      speaker: Technician
      english: I've found the problem, and I'm afraid it isn't a cheap one.
      korean: 원인은 찾았는데, 안타깝게도 싸게 고칠 수 있는 게 아니네요.
    - id: s-4003-01
      speaker: Boyd
      english: I had a feeling, because it's been making a strange noise for weeks.
      korean: 몇 주째 이상한 소리가 나서 그럴 것 같았어요.
      notes:
        - phrase: I had a feeling
          meaning: 그럴 것 같았다
          explanation: 뚜렷한 근거 없이 들었던 예감이 맞았을 때 써요.
    - id: s-4003-02
      speaker: Technician
      english: With parts and labor, you're looking at about six hundred dollars.
      korean: 부품비와 공임을 합치면 600달러쯤 예상하셔야 해요.
      notes:
        - phrase: you're looking at
          meaning: ~쯤 예상해야 한다
          explanation: 비용이나 기간을 어림잡아 알려 줄 때 쓰는 말이에요.
    - id: s-4003-03
      speaker: Boyd
      english: Is there any chance it's still under warranty?
      korean: 혹시 아직 보증 기간이 남아 있을까요?
      notes:
        - phrase: under warranty
          meaning: 보증 기간 중인
          explanation: "'무상 AS가 된다'는 말이에요. 영어에서는 AS라고 하지 않아요."
    - id: s-4003-04
      speaker: Technician
      english: No, this fridge is almost fourteen years old.
      korean: 아니요, 이 냉장고는 거의 14년 됐어요.
    - id: s-4003-05
      speaker: Boyd
      english: What would you do if it were yours?
      korean: 기사님 거라면 어떻게 하시겠어요?
    - id: s-4003-06
      speaker: Technician
      english: Honestly, I'd put the money toward a new one.
      korean: 솔직히 저라면 그 돈을 새것 사는 데 보태겠어요.
    - id: s-4003-07
      speaker: Technician
      english: Even if I fix this, something else will break soon.
      korean: 이걸 고쳐도 곧 다른 데가 고장 날 거예요.
    - id: s-4003-08
      speaker: Boyd
      english: All right, I'll move the food next door and order one today.
      korean: 알겠어요, 음식은 옆집에 옮겨 놓고 오늘 주문할게요.

- id: d-4004
  level: B1
  topic: Home
  title: The dog barks all day
  voices: { Irwin: male, Chloe: female }
  sentences:
    - id: s-4004-00
      speaker: Irwin
      english: I hate to bring this up, but it's about your dog.
      korean: 이런 말 꺼내기 그렇지만, 댁의 개 얘기예요.
      notes:
        - phrase: bring this up
          meaning: 이 얘기를 꺼내다
          explanation: 앞에 I hate to를 붙이면 껄끄러운 불만을 조심스럽게 시작할 수 있어요.
    - id: s-4004-01
      speaker: Chloe
      english: Pepper? She hardly ever makes a sound.
      korean: 페퍼요? 걔는 거의 소리도 안 내는데요.
    - id: s-4004-02
      speaker: Irwin
      english: That's when you're home. She starts barking the minute you leave.
      korean: 댁에 계실 때는 그렇죠. 나가시자마자 짖기 시작해요.
      notes:
        - phrase: the minute
          meaning: ~하자마자
          explanation: as soon as처럼 뒤에 주어와 동사가 와요.
    - id: s-4004-03
      speaker: Chloe
      english: I had no idea. How long does it go on?
      korean: 전혀 몰랐어요. 얼마나 오래 그래요?
    - id: s-4004-04
      speaker: Irwin
      english: Most of the morning, and I work from home.
      korean: 오전 거의 내내요. 제가 재택근무를 하거든요.
    - id: s-4004-05
      speaker: Chloe
      english: She must be lonely now that I'm back at the office.
      korean: 제가 다시 출근하게 돼서 외로운가 봐요.
    - id: s-4004-06
      speaker: Irwin
      english: I could take her out at lunch, if that would help.
      korean: 도움이 된다면 점심때 제가 산책을 시켜 줄 수도 있어요.
    - id: s-4004-07
      speaker: Chloe
      english: That's kind of you, and I'll look into day care for the mornings.
      korean: 정말 친절하시네요. 오전에 맡길 곳은 제가 알아볼게요.
      notes:
        - phrase: look into
          meaning: 알아보다
          explanation: 방법이나 문제를 시간을 들여 조사해 보겠다는 뜻이에요.
    - id: s-4004-08
      speaker: Irwin
      english: Bring her by tonight so she can get to know me.
      korean: 저랑 얼굴을 익히게 오늘 저녁에 데리고 들르세요.

- id: d-4005
  level: B1
  topic: Home
  title: Mold behind the dresser
  voices: { Jihye: female, Manager: male }
  sentences:
    - id: s-4005-00
      speaker: Jihye
      english: I moved the dresser and found these black spots all over the wall.
      korean: 서랍장을 옮겼더니 벽에 이런 검은 반점이 잔뜩 있더라고요.
    - id: s-4005-01
      speaker: Manager
      english: That's mold, all right. Does this room always feel so damp?
      korean: 곰팡이 맞네요. 이 방은 늘 이렇게 눅눅한가요?
      notes:
        - phrase: damp
          meaning: 눅눅한
          explanation: 방이나 옷이 불쾌하게 축축할 때 써요. 후텁지근한 날씨는 보통 humid예요.
    - id: s-4005-02
      speaker: Jihye
      english: Yes, and the windows are wet every morning.
      korean: 네, 아침마다 창문도 젖어 있어요.
    - id: s-4005-03
      speaker: Manager
      english: Do you happen to dry your laundry in here?
      korean: 혹시 빨래를 이 방에서 말리세요?
      notes:
        - phrase: Do you happen to
          meaning: 혹시 ~하세요
          explanation: 따지는 느낌 없이 조심스럽게 물을 때 써요.
    - id: s-4005-04
      speaker: Jihye
      english: Sometimes, but the wall only gets wet like this after it rains.
      korean: 가끔요. 하지만 벽이 이렇게 젖는 건 비 온 뒤뿐이에요.
    - id: s-4005-05
      speaker: Manager
      english: Then water may be getting in from outside, so I'll have it checked.
      korean: 그럼 밖에서 물이 스며드는 걸 수도 있으니 점검을 받아 볼게요.
    - id: s-4005-06
      speaker: Jihye
      english: Is there anything I should do until then?
      korean: 그때까지 제가 해야 할 일이 있나요?
    - id: s-4005-07
      speaker: Manager
      english: Air out the room every day, and keep furniture away from that wall.
      korean: 매일 방을 환기하시고 가구는 그 벽에서 떼어 두세요.
      notes:
        - phrase: Air out
          meaning: 환기하다
          explanation: ventilate보다 일상적인 말이에요. 이불에 바람을 쐴 때도 써요.
    - id: s-4005-08
      speaker: Jihye
      english: Okay, I'll sleep in the living room until it's been cleaned.
      korean: 네, 제거될 때까지는 거실에서 잘게요.

- id: d-4006
  level: B1
  topic: Home
  title: The right way to load it
  voices: { Marcy: female, Theo: male }
  sentences:
    - id: s-4006-00
      speaker: Marcy
      english: Are you rearranging the dishwasher after I just loaded it?
      korean: 내가 방금 그릇을 넣은 식기세척기를 다시 정리하는 거야?
      notes:
        - phrase: loaded it
          meaning: (기계에) 채워 넣었다
          explanation: 식기세척기나 세탁기에 넣는 것은 load, 꺼내는 것은 unload예요.
    - id: s-4006-01
      speaker: Theo
      english: If the bowls face up, they just fill with dirty water.
      korean: 그릇이 위를 보고 있으면 구정물만 고인단 말이야.
    - id: s-4006-02
      speaker: Marcy
      english: Since you're the expert, it's your job from now on.
      korean: 그렇게 전문가시니까 이제부터 자기 담당이야.

- id: d-4007
  level: B1
  topic: Home
  title: Giving thirty days' notice
  voices: { Alonzo: male, Manager: female }
  sentences:
    - id: s-4007-00
      speaker: Alonzo
      english: I've taken a job in Denver, so I need to give notice.
      korean: 덴버에 직장을 구해서 나간다고 말씀드리려고요.
      notes:
        - phrase: give notice
          meaning: (퇴거를) 미리 통보하다
          explanation: 집을 빼거나 회사를 그만둘 때 정식으로 알리는 거예요.
    - id: s-4007-01
      speaker: Manager
      english: We'll be sorry to lose you. When is your lease up?
      korean: 나가신다니 아쉽네요. 계약이 언제 끝나죠?
      notes:
        - phrase: lease up
          meaning: 임대 계약이 끝나는
          explanation: 기간이 다 된 것을 be up이라고 해요. Time's up과 같은 쓰임이에요.
    - id: s-4007-02
      speaker: Alonzo
      english: At the end of July, but I'd like to leave on the fifteenth.
      korean: 7월 말인데, 15일에 나가고 싶어요.
    - id: s-4007-03
      speaker: Manager
      english: You'd still owe the full month unless someone moves in early.
      korean: 다음 분이 일찍 들어오지 않으면 한 달 치를 다 내셔야 해요.
    - id: s-4007-04
      speaker: Alonzo
      english: In that case, feel free to show the apartment anytime.
      korean: 그럼 아무 때나 편하게 집을 보여 주세요.
    - id: s-4007-05
      speaker: Alonzo
      english: Is there anything I have to do before I hand in the keys?
      korean: 열쇠를 반납하기 전에 해야 할 일이 있나요?
    - id: s-4007-06
      speaker: Manager
      english: Fill any nail holes, and don't forget to clean the oven.
      korean: 못 구멍을 메우시고 오븐 청소도 잊지 마세요.
    - id: s-4007-07
      speaker: Manager
      english: I'll also need all this in writing, with your new address.
      korean: 그리고 이 내용을 새 주소와 함께 서면으로 주셔야 해요.
      notes:
        - phrase: in writing
          meaning: 서면으로
          explanation: 말로만 하지 않고 기록을 남긴다는 뜻이에요. 손 글씨일 필요는 없어요.
    - id: s-4007-08
      speaker: Alonzo
      english: I'll email it to you this afternoon.
      korean: 오늘 오후에 이메일로 보내 드릴게요.

- id: d-4008
  level: B1
  topic: Home
  title: Water through the ceiling
  voices: { Petra: female, Vaughn: male }
  sentences:
    - id: s-4008-00
      speaker: Petra
      english: Sorry to knock so late, but water's coming through my bathroom ceiling.
      korean: 늦은 시간에 죄송한데, 저희 욕실 천장에서 물이 새요.
    - id: s-4008-01
      speaker: Vaughn
      english: That's odd, because I haven't used the shower all day.
      korean: 이상하네요, 오늘 샤워기를 한 번도 안 썼는데요.
    - id: s-4008-02
      speaker: Petra
      english: Would you mind checking anyway? It's getting worse by the minute.
      korean: 그래도 확인 좀 해 주시겠어요? 시시각각 심해지고 있어요.
      notes:
        - phrase: by the minute
          meaning: 시시각각
          explanation: 비교급과 함께 써서 변화가 아주 빠르다는 것을 나타내요.
    - id: s-4008-03
      speaker: Vaughn
      english: Oh no, the floor behind my washing machine is soaking wet.
      korean: 이런, 세탁기 뒤쪽 바닥이 흠뻑 젖었어요.
      notes:
        - phrase: soaking wet
          meaning: 흠뻑 젖은
          explanation: very wet보다 훨씬 강해요. 비를 쫄딱 맞은 사람에게도 써요.
    - id: s-4008-04
      speaker: Petra
      english: It looks like the hose has come loose.
      korean: 호스가 헐거워져서 빠진 것 같아요.
      notes:
        - phrase: come loose
          meaning: 헐거워지다
          explanation: 나사, 끈, 호스가 저절로 풀렸을 때 come을 써요.
    - id: s-4008-05
      speaker: Vaughn
      english: What do I do? I've only lived here for two weeks.
      korean: 어떡하죠? 여기 산 지 2주밖에 안 됐어요.
    - id: s-4008-06
      speaker: Petra
      english: First we need to shut off the water.
      korean: 먼저 물을 잠가야 해요.
      notes:
        - phrase: shut off
          meaning: (공급을) 차단하다
          explanation: 수도나 가스를 '잠근다'고 할 때 lock은 쓰지 않아요.
    - id: s-4008-07
      speaker: Petra
      english: If your place is like mine, there's a red handle in that closet.
      korean: 저희 집이랑 구조가 같으면 저 벽장 안에 빨간 손잡이가 있어요.
    - id: s-4008-08
      speaker: Vaughn
      english: I see it. Which way do I turn it?
      korean: 보여요. 어느 쪽으로 돌려요?
    - id: s-4008-09
      speaker: Petra
      english: To the right, as far as it'll go.
      korean: 오른쪽으로, 더 안 돌아갈 때까지요.
    - id: s-4008-10
      speaker: Vaughn
      english: Okay, it's stopped. How bad is the damage downstairs?
      korean: 됐어요, 멈췄어요. 아래층 피해는 얼마나 심해요?
    - id: s-4008-11
      speaker: Petra
      english: There's a big stain, and the paint is starting to peel.
      korean: 얼룩이 크게 졌고 페인트가 벗겨지기 시작했어요.
    - id: s-4008-12
      speaker: Vaughn
      english: I feel awful. I have renter's insurance, so that should help.
      korean: 정말 죄송해요. 세입자 보험이 있으니 도움이 될 거예요.
      notes:
        - phrase: renter's insurance
          meaning: 세입자 보험
          explanation: 미국에서는 임대 계약 조건으로 가입을 요구하는 곳이 많아요.
    - id: s-4008-13
      speaker: Petra
      english: Then let's take pictures before we clean anything up.
      korean: 그럼 치우기 전에 사진부터 찍어 두죠.
    - id: s-4008-14
      speaker: Vaughn
      english: Good thinking. I'll call the manager first thing in the morning.
      korean: 좋은 생각이에요. 아침에 일어나자마자 관리인한테 전화할게요.
      notes:
        - phrase: first thing in the morning
          meaning: 아침에 제일 먼저
          explanation: 앞에 전치사나 the 없이 부사처럼 써요.
    - id: s-4008-15
      speaker: Petra
      english: I'll go get my mop and a couple of old towels.
      korean: 저는 가서 대걸레랑 헌 수건 몇 장 가져올게요.

- id: d-4009
  level: B1
  topic: Home
  title: The thermostat keeps changing
  voices: { Neal: male, Roxanne: female }
  sentences:
    - id: s-4009-00
      speaker: Neal
      english: Have you been turning up the thermostat behind my back?
      korean: 그동안 나 몰래 난방 온도 올렸어?
      notes:
        - phrase: behind my back
          meaning: 나 몰래
          explanation: 실제 등 뒤가 아니라 내가 모르는 사이에 한다는 뜻이에요.
    - id: s-4009-01
      speaker: Roxanne
      english: Only because you keep turning it down behind mine.
      korean: 자기가 나 몰래 자꾸 내리니까 그렇지.
    - id: s-4009-02
      speaker: Neal
      english: Last month's gas bill was through the roof.
      korean: 지난달 가스 요금이 어마어마하게 나왔어.
      notes:
        - phrase: through the roof
          meaning: 치솟은
          explanation: 요금이나 가격이 지붕을 뚫을 만큼 올랐다는 과장이에요.
    - id: s-4009-03
      speaker: Roxanne
      english: I'm here all day, and I can't type with gloves on.
      korean: 난 하루 종일 집에 있는데 장갑을 끼고 타자를 칠 순 없잖아.
    - id: s-4009-04
      speaker: Neal
      english: But you're heating the whole house just to use one room.
      korean: 하지만 방 하나 쓰려고 집 전체를 데우는 거잖아.
    - id: s-4009-05
      speaker: Roxanne
      english: What if we got a small heater for my office?
      korean: 내 작업실에 작은 난로를 하나 두면 어때?
    - id: s-4009-06
      speaker: Neal
      english: That makes sense, and we can meet halfway in the evenings.
      korean: 그거 괜찮네. 저녁에는 서로 반씩 양보하고.
      notes:
        - phrase: meet halfway
          meaning: 절충하다
          explanation: 길 중간에서 만나듯 양쪽이 조금씩 물러서는 거예요.
    - id: s-4009-07
      speaker: Roxanne
      english: Sixty-eight degrees, then, and neither of us touches it.
      korean: 그럼 화씨 68도로 하고 둘 다 손대지 않기다.

- id: d-4010
  level: B1
  topic: Home
  title: A smell of gas
  voices: { Tricia: female, Omar: male }
  sentences:
    - id: s-4010-00
      speaker: Tricia
      english: Is it just me, or does it smell like rotten eggs in here?
      korean: 나만 그런가, 여기서 달걀 썩는 냄새 나지 않아?
      notes:
        - phrase: Is it just me
          meaning: 나만 그렇게 느끼나
          explanation: 뒤에 or와 의문문을 이어서 내 느낌이 맞는지 확인해요.
    - id: s-4010-01
      speaker: Omar
      english: That could be a gas leak, so don't touch the light switch.
      korean: 가스가 새는 걸 수도 있으니까 전등 스위치 만지지 마.
    - id: s-4010-02
      speaker: Tricia
      english: Shouldn't we try to find where it's coming from?
      korean: 어디서 나는지 찾아봐야 하지 않아?
    - id: s-4010-03
      speaker: Omar
      english: No, grab the dog, and we'll call the gas company from outside.
      korean: 아니, 개 데리고 나와. 밖에서 가스 회사에 전화하자.

- id: d-4011
  level: B1
  topic: Home
  title: A mouse in the pantry
  voices: { Gideon: male, Luz: female }
  sentences:
    - id: s-4011-00
      speaker: Gideon
      english: Something has chewed a hole in this bag of rice.
      korean: 뭐가 이 쌀 봉지를 갉아서 구멍을 냈어.
    - id: s-4011-01
      speaker: Luz
      english: I was afraid of that. I heard scratching in the wall last night.
      korean: 그럴까 봐 걱정했는데. 어젯밤에 벽 속에서 긁는 소리가 났거든.
      notes:
        - phrase: I was afraid of that
          meaning: 우려하던 대로네
          explanation: 걱정하던 일이 사실로 드러났을 때 하는 말이에요.
    - id: s-4011-02
      speaker: Gideon
      english: I'll pick up some traps on my way home.
      korean: 집에 오는 길에 쥐덫을 좀 사 올게.
      notes:
        - phrase: pick up
          meaning: (가는 길에) 사 오다
          explanation: 가게에 잠깐 들러 간단한 것을 살 때 buy 대신 자주 써요.
    - id: s-4011-03
      speaker: Luz
      english: Get the kind that doesn't hurt them, so we can let it go.
      korean: 풀어 줄 수 있게 안 다치는 종류로 사.
    - id: s-4011-04
      speaker: Gideon
      english: If we let it go in the yard, it'll come right back.
      korean: 마당에 풀어 주면 바로 다시 들어올 텐데.
    - id: s-4011-05
      speaker: Luz
      english: Not if we find out how it's getting in.
      korean: 어디로 들어오는지 알아내면 못 들어오지.
    - id: s-4011-06
      speaker: Gideon
      english: There's a gap around the pipe under the sink.
      korean: 싱크대 밑 배관 둘레에 틈이 있어.
    - id: s-4011-07
      speaker: Luz
      english: You seal that up, and I'll put all the food in jars.
      korean: 자기는 거길 막아. 난 음식을 전부 병에 담을게.
      notes:
        - phrase: seal that up
          meaning: 틈을 꽉 막다
          explanation: 공기나 벌레가 못 드나들게 밀봉한다는 뜻이에요.

- id: d-4012
  level: B1
  topic: Home
  title: The guest who never leaves
  voices: { Ethan: male, Marisa: female }
  sentences:
    - id: s-4012-00
      speaker: Ethan
      english: Do you have a minute to talk about Kevin?
      korean: 케빈 얘기 좀 하게 잠깐 시간 돼?
    - id: s-4012-01
      speaker: Marisa
      english: Sure. I thought you two were getting along.
      korean: 응. 둘이 잘 지내는 줄 알았는데.
      notes:
        - phrase: getting along
          meaning: 사이좋게 지내는
          explanation: 상대를 밝힐 때는 뒤에 with를 붙여요.
    - id: s-4012-02
      speaker: Ethan
      english: I've got nothing against him, but he's stayed over six nights this week.
      korean: 걔한테 감정은 없는데, 이번 주에 엿새나 자고 갔잖아.
      notes:
        - phrase: nothing against him
          meaning: 그에게 나쁜 감정은 없다
          explanation: 사람이 아니라 상황이 문제라고 먼저 밝힐 때 써요.
    - id: s-4012-03
      speaker: Marisa
      english: Has it really been that many? His place is so far from work.
      korean: 정말 그렇게 많았어? 걔네 집이 회사에서 너무 멀거든.
    - id: s-4012-04
      speaker: Ethan
      english: I was late yesterday because he was in the shower.
      korean: 어제는 걔가 샤워하고 있어서 내가 지각했어.
    - id: s-4012-05
      speaker: Ethan
      english: I signed up for one roommate, not two.
      korean: 난 룸메이트 한 명이랑 살기로 한 거지 두 명이 아니야.
      notes:
        - phrase: signed up for
          meaning: ~하기로 하고 들어왔다
          explanation: 실제 서명이 없어도 처음 동의한 조건을 말할 때 써요.
    - id: s-4012-06
      speaker: Marisa
      english: That's fair. Would it help if he paid part of the rent?
      korean: 맞는 말이야. 걔가 월세를 일부 내면 나을까?
    - id: s-4012-07
      speaker: Ethan
      english: No, it's not about money. I just need some space.
      korean: 아니, 돈 문제가 아니야. 그냥 내 공간이 좀 필요해.
    - id: s-4012-08
      speaker: Marisa
      english: Okay, I'll tell him it's three nights a week at most.
      korean: 알았어, 많아야 일주일에 사흘이라고 얘기할게.

- id: d-4013
  level: B1
  topic: Home
  title: A second fridge for kimchi
  voices: { Russell: male, Dahye: female }
  sentences:
    - id: s-4013-00
      speaker: Russell
      english: I love your mom's kimchi, but now the butter tastes like it, too.
      korean: 장모님 김치는 정말 좋은데, 이제 버터에서도 김치 맛이 나.
    - id: s-4013-01
      speaker: Dahye
      english: That's exactly why people in Korea keep it in a separate fridge.
      korean: 바로 그래서 한국 사람들이 김치 냉장고를 따로 두는 거야.
    - id: s-4013-02
      speaker: Russell
      english: Wouldn't another fridge take up too much space?
      korean: 냉장고가 하나 더 있으면 자리를 너무 차지하지 않을까?
      notes:
        - phrase: take up
          meaning: (자리를) 차지하다
          explanation: 공간뿐 아니라 시간을 잡아먹는 일에도 써요.
    - id: s-4013-03
      speaker: Dahye
      english: A small one would fit in the garage, so let's look this weekend.
      korean: 작은 건 차고에 들어가니까 이번 주말에 보러 가자.

- id: d-4014
  level: B1
  topic: Home
  title: Before the baby crawls
  voices: { Tanya: female, Cedric: male }
  sentences:
    - id: s-4014-00
      speaker: Tanya
      english: Why are you crawling around on your hands and knees?
      korean: 왜 네 발로 기어 다니고 있어?
      notes:
        - phrase: on your hands and knees
          meaning: 네 발로 엎드려
          explanation: 바닥을 닦거나 떨어진 물건을 찾는 자세에도 써요.
    - id: s-4014-01
      speaker: Cedric
      english: I'm trying to see the room the way the baby will.
      korean: 아기 눈높이에서 방을 보려는 거야.
    - id: s-4014-02
      speaker: Tanya
      english: She can't even sit up by herself yet.
      korean: 아직 혼자 앉지도 못하는데.
    - id: s-4014-03
      speaker: Cedric
      english: It won't be long, and I've already found four open outlets.
      korean: 금방이야. 그리고 벌써 안 막은 콘센트를 네 개나 찾았어.
      notes:
        - phrase: outlets
          meaning: 콘센트
          explanation: "'콘센트'는 영어로 통하지 않아요. 꽂는 쪽은 plug예요."
    - id: s-4014-04
      speaker: Tanya
      english: What worries me more is that tall bookshelf.
      korean: 난 저 높은 책장이 더 걱정이야.
    - id: s-4014-05
      speaker: Tanya
      english: It could tip over if she pulls herself up on it.
      korean: 애가 붙잡고 일어서면 넘어질 수도 있어.
      notes:
        - phrase: tip over
          meaning: 기울어 넘어지다
          explanation: 가구나 컵처럼 서 있던 물건이 균형을 잃을 때 써요.
    - id: s-4014-06
      speaker: Cedric
      english: You're right, I'll attach it to the wall this afternoon.
      korean: 맞아, 오늘 오후에 벽에 고정할게.
    - id: s-4014-07
      speaker: Tanya
      english: And I'll move the cleaning supplies out of her reach.
      korean: 난 청소용품을 애 손이 안 닿는 데로 옮길게.
    - id: s-4014-08
      speaker: Cedric
      english: Let's add a gate for the stairs to the list.
      korean: 계단에 달 안전문도 목록에 넣자.

- id: d-4015
  level: B1
  topic: Home
  title: Keep, donate, or toss
  voices: { Lorna: female, Felipe: male }
  sentences:
    - id: s-4015-00
      speaker: Lorna
      english: We're not leaving this room until the closet door can close.
      korean: 옷장 문이 닫힐 때까지 이 방에서 안 나가는 거야.
    - id: s-4015-01
      speaker: Felipe
      english: I don't even know where to begin.
      korean: 어디서부터 시작해야 할지도 모르겠어.
    - id: s-4015-02
      speaker: Lorna
      english: We'll go through everything and sort it into three piles.
      korean: 하나하나 다 살펴보고 세 더미로 나눌 거야.
      notes:
        - phrase: go through
          meaning: 하나하나 살펴보다
          explanation: 옷, 서류, 메일을 처음부터 끝까지 훑으며 가려낼 때 써요.
    - id: s-4015-03
      speaker: Lorna
      english: If you haven't used it in a year, it goes.
      korean: 1년 동안 안 쓴 건 내보내는 거야.
    - id: s-4015-04
      speaker: Felipe
      english: What about this box of cables? They might come in handy.
      korean: 이 케이블 상자는? 쓸모가 있을지도 모르잖아.
      notes:
        - phrase: come in handy
          meaning: 요긴하게 쓰이다
          explanation: 지금은 아니어도 언젠가 도움이 될 물건이나 기술에 써요.
    - id: s-4015-05
      speaker: Lorna
      english: Can you tell me what any of them are for?
      korean: 그중 하나라도 어디에 쓰는 건지 말할 수 있어?
    - id: s-4015-06
      speaker: Felipe
      english: This one's for a phone I had in college.
      korean: 이건 대학 때 쓰던 휴대폰 거야.
    - id: s-4015-07
      speaker: Lorna
      english: Then they're getting recycled. How about these jeans?
      korean: 그럼 재활용이야. 이 청바지는?
    - id: s-4015-08
      speaker: Felipe
      english: They haven't fit for years, so you can give them away.
      korean: 안 맞은 지 몇 년 됐으니까 남 줘도 돼.
      notes:
        - phrase: give them away
          meaning: 거저 주다
          explanation: 돈을 받지 않고 나눠 주거나 기부하는 거예요.
    - id: s-4015-09
      speaker: Lorna
      english: Good, you're getting the hang of it. This old jacket can go, too.
      korean: 좋아, 요령이 생겼네. 이 낡은 재킷도 내놓자.
      notes:
        - phrase: getting the hang of it
          meaning: 요령을 익혀 가는
          explanation: 배워서라기보다 해 보면서 감을 잡을 때 써요.
    - id: s-4015-10
      speaker: Felipe
      english: No, not that one. That was Dad's.
      korean: 안 돼, 그건. 아빠 거였어.
    - id: s-4015-11
      speaker: Lorna
      english: Oh, I didn't recognize it. He wore it every time we went fishing.
      korean: 아, 못 알아봤네. 낚시 갈 때마다 입으셨지.
    - id: s-4015-12
      speaker: Felipe
      english: I know I'll never wear it, but I can't part with it.
      korean: 입을 일 없다는 건 아는데 못 버리겠어.
      notes:
        - phrase: part with
          meaning: ~을 떠나보내다
          explanation: 정든 물건을 아쉬워하며 내놓는다는 느낌이에요.
    - id: s-4015-13
      speaker: Lorna
      english: You don't have to. The rule isn't meant for things like this.
      korean: 안 버려도 돼. 그 규칙은 이런 물건에 쓰라는 게 아니야.
    - id: s-4015-14
      speaker: Felipe
      english: It deserves better than the floor of my closet, though.
      korean: 그래도 옷장 바닥에 둘 물건은 아니지.
    - id: s-4015-15
      speaker: Lorna
      english: Then let's clear enough space to hang it up properly.
      korean: 그럼 제대로 걸어 둘 수 있게 자리를 비우자.
    - id: s-4015-16
      speaker: Felipe
      english: Okay, hand me the next box.
      korean: 좋아, 다음 상자 줘.

- id: d-4016
  level: B1
  topic: Home
  title: Permission to paint
  voices: { Sasha: female, Landlord: male }
  sentences:
    - id: s-4016-00
      speaker: Sasha
      english: I was wondering if I could paint the bedroom a warmer color.
      korean: 침실을 좀 더 따뜻한 색으로 칠해도 될까 해서요.
      notes:
        - phrase: I was wondering if
          meaning: ~해도 될까 해서요
          explanation: 거절당할 수도 있는 부탁을 조심스럽게 꺼내는 틀이에요.
    - id: s-4016-01
      speaker: Landlord
      english: I don't see why not, as long as it's nothing too dark.
      korean: 너무 어두운 색만 아니면 안 될 것 없죠.
      notes:
        - phrase: I don't see why not
          meaning: 안 될 이유가 없죠
          explanation: not이 들어 있지만 허락하는 대답이에요.
    - id: s-4016-02
      speaker: Sasha
      english: Would I have to paint it back when I move out?
      korean: 나갈 때 원래 색으로 다시 칠해야 하나요?
    - id: s-4016-03
      speaker: Landlord
      english: Send me a sample first, and I'll let you know.
      korean: 먼저 색 견본을 보내 주시면 알려 드릴게요.

- id: d-4017
  level: B1
  topic: Home
  title: A no-pets building
  voices: { Jonah: male, Landlady: female }
  sentences:
    - id: s-4017-00
      speaker: Jonah
      english: I know the lease says no pets, but would you consider a cat?
      korean: 계약서에 반려동물 금지라고 된 건 알지만, 고양이는 고려해 주실 수 없을까요?
    - id: s-4017-01
      speaker: Landlady
      english: I'm sorry, but I've had bad experiences in the past.
      korean: 미안하지만 예전에 안 좋은 경험이 있어서요.
    - id: s-4017-02
      speaker: Jonah
      english: She's twelve years old, and all she does is sleep.
      korean: 열두 살이라 하는 일이라곤 자는 것뿐이에요.
      notes:
        - phrase: all she does is
          meaning: 하는 일이라곤 ~뿐이다
          explanation: is 뒤에는 보통 to 없이 동사원형이 와요.
    - id: s-4017-03
      speaker: Jonah
      english: I'd be willing to pay an extra deposit.
      korean: 보증금을 더 낼 의향도 있어요.
    - id: s-4017-04
      speaker: Landlady
      english: If I make an exception for you, everyone else will ask.
      korean: 한 분에게 예외를 두면 다른 분들도 다 부탁할 거예요.
      notes:
        - phrase: make an exception
          meaning: 예외를 두다
          explanation: 예외를 받는 사람은 for 뒤에 말해요.
    - id: s-4017-05
      speaker: Landlady
      english: Besides, the man across the hall chose this building because of his allergies.
      korean: 게다가 앞집 분은 알레르기 때문에 이 건물을 고르셨어요.
    - id: s-4017-06
      speaker: Jonah
      english: Is there anything I can say to change your mind?
      korean: 어떻게 말씀드려도 생각이 안 바뀌실까요?
    - id: s-4017-07
      speaker: Landlady
      english: No, but my building on Oak Street does allow pets.
      korean: 네, 하지만 오크가에 있는 제 건물은 반려동물을 허용해요.
      notes:
        - phrase: does allow
          meaning: 허용하기는 한다
          explanation: 앞의 부정적인 내용과 대비할 때 동사 앞에 does를 넣고 힘주어 말해요.
    - id: s-4017-08
      speaker: Jonah
      english: Please let me know if anything opens up there.
      korean: 거기 빈집이 나오면 알려 주세요.

- id: d-4018
  level: B1
  topic: Home
  title: A pan left to soak
  voices: { Bennett: male, Alma: female }
  sentences:
    - id: s-4018-00
      speaker: Bennett
      english: Who left my cast iron pan soaking in the sink overnight?
      korean: 누가 내 무쇠 팬을 밤새 싱크대에 담가 놨어?
      notes:
        - phrase: soaking
          meaning: 물에 담가 불리는
          explanation: 설거짓거리, 빨래, 쌀을 물에 담가 둘 때 모두 soak을 써요.
    - id: s-4018-01
      speaker: Alma
      english: I did, and now it's covered in rust. Have I ruined it?
      korean: 내가 그랬어. 온통 녹이 슬었네. 내가 못 쓰게 만든 거야?
    - id: s-4018-02
      speaker: Bennett
      english: No, we just have to scrub it and rub in some oil.
      korean: 아니, 박박 닦고 기름만 먹이면 돼.
    - id: s-4018-03
      speaker: Alma
      english: Show me how, and I'll do it after breakfast.
      korean: 방법을 알려 주면 아침 먹고 내가 할게.

- id: d-4019
  level: B1
  topic: Home
  title: The cleaner's first visit
  voices: { Cleaner: male, Judith: female }
  sentences:
    - id: s-4019-00
      speaker: Judith
      english: Please excuse the mess. I've never hired a cleaner before.
      korean: 집이 엉망이라 죄송해요. 청소를 맡겨 보는 건 처음이에요.
      notes:
        - phrase: excuse the mess
          meaning: 어수선해서 죄송해요
          explanation: 손님을 집에 들일 때 별로 안 지저분해도 인사처럼 해요.
    - id: s-4019-01
      speaker: Cleaner
      english: This is nothing. Is there anything you'd like me to focus on?
      korean: 이 정도는 아무것도 아니에요. 특히 신경 썼으면 하는 곳이 있나요?
    - id: s-4019-02
      speaker: Judith
      english: Mainly the kitchen and the shower, since I can't bend down very well.
      korean: 주로 부엌하고 샤워실이요. 제가 몸을 잘 못 숙여서요.
    - id: s-4019-03
      speaker: Cleaner
      english: No problem. And is there anything that's off limits?
      korean: 알겠습니다. 손대면 안 되는 곳도 있나요?
      notes:
        - phrase: off limits
          meaning: 손대면 안 되는
          explanation: 출입 금지 구역뿐 아니라 꺼내면 안 되는 화제에도 써요.
    - id: s-4019-04
      speaker: Judith
      english: Just my desk. It looks terrible, but I know where everything is.
      korean: 제 책상만요. 보기엔 엉망이어도 뭐가 어디 있는지 다 알거든요.
    - id: s-4019-05
      speaker: Cleaner
      english: I'll leave it alone, then. I've brought my own supplies.
      korean: 그럼 그대로 둘게요. 청소용품은 제가 가져왔어요.
    - id: s-4019-06
      speaker: Judith
      english: Would I be in your way if I stayed home?
      korean: 제가 집에 있으면 방해가 될까요?
      notes:
        - phrase: in your way
          meaning: 걸리적거리는
          explanation: 가는 중이라는 뜻의 on your way와 헷갈리지 마세요.
    - id: s-4019-07
      speaker: Cleaner
      english: Not at all. I'll start upstairs and be done by noon.
      korean: 전혀요. 위층부터 시작해서 정오까지는 끝낼게요.

- id: d-4020
  level: B1
  topic: Home
  title: A branch over the fence
  voices: { Winston: male, Adele: female }
  sentences:
    - id: s-4020-00
      speaker: Winston
      english: Have you noticed that big branch hanging over my garage?
      korean: 저희 차고 위로 뻗은 저 큰 가지 보셨어요?
    - id: s-4020-01
      speaker: Adele
      english: I have, and it didn't grow any leaves this year.
      korean: 봤어요, 올해는 잎이 하나도 안 났더라고요.
    - id: s-4020-02
      speaker: Winston
      english: I'm worried it'll come down in the next storm.
      korean: 다음 폭풍 때 부러져 떨어질까 봐 걱정이에요.
    - id: s-4020-03
      speaker: Adele
      english: You're not asking me to cut down the whole tree, are you?
      korean: 나무를 통째로 베라는 말씀은 아니죠?
      notes:
        - phrase: cut down
          meaning: 베어 넘어뜨리다
          explanation: 나무 전체를 베는 것은 cut down, 가지만 자르는 것은 cut off예요.
    - id: s-4020-04
      speaker: Winston
      english: No, I love the shade. It just needs trimming.
      korean: 아니요, 그늘은 저도 좋아요. 가지만 좀 치면 돼요.
      notes:
        - phrase: needs trimming
          meaning: 다듬어야 한다
          explanation: need 뒤의 -ing는 '~될 필요가 있다'는 수동의 뜻이에요.
    - id: s-4020-05
      speaker: Adele
      english: I've been putting it off because of the cost.
      korean: 비용 때문에 미루고 있었어요.
    - id: s-4020-06
      speaker: Winston
      english: I'd be happy to pay half, since it's my roof.
      korean: 저희 지붕이 걸린 일이니 절반은 기꺼이 낼게요.
    - id: s-4020-07
      speaker: Adele
      english: That would really help. I'll get a couple of estimates this week.
      korean: 그럼 정말 도움이 되죠. 이번 주에 견적을 두어 군데 받아 볼게요.
      notes:
        - phrase: estimates
          meaning: 견적
          explanation: 명사일 때는 끝을 '메이트'가 아니라 '밋'처럼 약하게 읽어요.

- id: d-4021
  level: B1
  topic: Home
  title: Before the pipes freeze
  voices: { Hilda: female, Moses: male }
  sentences:
    - id: s-4021-00
      speaker: Hilda
      english: You left the water running in the bathroom, so I turned it off.
      korean: 욕실 물을 틀어 놨길래 내가 잠갔어.
    - id: s-4021-01
      speaker: Moses
      english: I did that on purpose, because it's dropping way below freezing tonight.
      korean: 오늘 밤에 기온이 영하로 한참 떨어진대서 일부러 그런 거야.
      notes:
        - phrase: on purpose
          meaning: 일부러
          explanation: 반대말인 '실수로'는 by accident예요.
    - id: s-4021-02
      speaker: Moses
      english: A slow drip keeps the pipes from freezing.
      korean: 물이 조금씩 떨어지게 두면 배관이 안 얼거든.
    - id: s-4021-03
      speaker: Hilda
      english: Then I'll turn it back on and do the kitchen as well.
      korean: 그럼 다시 틀어 놓고 부엌도 그렇게 해 둘게.

- id: d-4022
  level: B1
  topic: Home
  title: A package that disappeared
  voices: { Kiara: female, Glenn: male }
  sentences:
    - id: s-4022-00
      speaker: Kiara
      english: You didn't see a box on my porch yesterday, did you?
      korean: 어제 저희 현관 앞에 있던 상자 못 보셨죠?
      notes:
        - phrase: porch
          meaning: 현관 앞 공간
          explanation: 현관문 밖의 지붕 덮인 자리예요. 미국에서는 택배를 흔히 여기 두고 가요.
    - id: s-4022-01
      speaker: Glenn
      english: It was there when I walked the dog around two.
      korean: 두 시쯤 개 산책시킬 때는 있었어요.
    - id: s-4022-02
      speaker: Kiara
      english: Well, it was gone by the time I got home.
      korean: 그런데 제가 집에 왔을 땐 없어졌더라고요.
      notes:
        - phrase: by the time
          meaning: ~했을 때는 이미
          explanation: 그 시점보다 먼저 일이 벌어졌다는 것을 나타내요.
    - id: s-4022-03
      speaker: Glenn
      english: That's the third one on this street this month.
      korean: 이번 달에 이 골목에서만 세 번째네요.
    - id: s-4022-04
      speaker: Glenn
      english: My doorbell camera faces your steps, so it may have caught something.
      korean: 저희 초인종 카메라가 그 댁 계단을 향하고 있어서 뭔가 찍혔을지도 몰라요.
    - id: s-4022-05
      speaker: Kiara
      english: Could you check? I'd like to report it to the police.
      korean: 확인해 주실 수 있어요? 경찰에 신고하고 싶어서요.
    - id: s-4022-06
      speaker: Glenn
      english: Sure, and next time you can have things sent to my house.
      korean: 그럼요, 그리고 다음부터는 저희 집으로 배송시키셔도 돼요.
    - id: s-4022-07
      speaker: Kiara
      english: I might take you up on that, since I'm expecting a laptop.
      korean: 노트북이 올 게 있어서 정말 신세를 질지도 모르겠어요.
      notes:
        - phrase: take you up on that
          meaning: 그 제안을 받아들이다
          explanation: 상대가 베푼 호의를 사양하지 않겠다는 말이에요.

- id: d-4023
  level: B1
  topic: Home
  title: A chore chart for three
  voices: { Bryn: female, Cal: male, Ismael: male-2 }
  sentences:
    - id: s-4023-00
      speaker: Bryn
      english: I called this meeting because nobody's cleaned the bathroom since August.
      korean: 8월 이후로 아무도 욕실 청소를 안 해서 모이자고 했어.
    - id: s-4023-01
      speaker: Cal
      english: I'm pretty sure I did it last time.
      korean: 지난번엔 분명 내가 했는데.
    - id: s-4023-02
      speaker: Bryn
      english: You did, Cal, and that was in August.
      korean: 맞아, 캘. 그게 8월이었어.
    - id: s-4023-03
      speaker: Ismael
      english: To be fair, I'm the only one who ever takes out the trash.
      korean: 따지고 보면 쓰레기를 내놓는 사람은 나밖에 없어.
      notes:
        - phrase: To be fair
          meaning: 따지고 보면
          explanation: 한쪽으로 쏠린 이야기에 다른 면을 보탤 때 써요.
    - id: s-4023-04
      speaker: Cal
      english: And I always end up washing everybody's dishes.
      korean: 그리고 다들 쓴 그릇은 결국 늘 내가 씻잖아.
      notes:
        - phrase: end up
          meaning: 결국 ~하게 되다
          explanation: 원하지 않았는데 그렇게 된다는 느낌이에요. 뒤에 -ing를 붙여요.
    - id: s-4023-05
      speaker: Bryn
      english: So all three of us think we're doing the most.
      korean: 그러니까 셋 다 자기가 제일 많이 한다고 생각하는 거네.
    - id: s-4023-06
      speaker: Ismael
      english: Why don't we make a chart and switch jobs every week?
      korean: 표를 만들어서 매주 담당을 바꾸는 게 어때?
    - id: s-4023-07
      speaker: Cal
      english: We tried that, and it fell apart after ten days.
      korean: 그거 해 봤는데 열흘 만에 흐지부지됐잖아.
      notes:
        - phrase: fell apart
          meaning: 무너졌다
          explanation: 물건이 부서질 때도, 계획이나 관계가 깨질 때도 써요.
    - id: s-4023-08
      speaker: Bryn
      english: That's because nobody could remember whose turn it was.
      korean: 누구 차례인지 아무도 기억을 못 해서 그랬지.
    - id: s-4023-09
      speaker: Bryn
      english: What if we each pick one job and keep it?
      korean: 각자 하나씩 골라서 계속 맡으면 어떨까?
    - id: s-4023-10
      speaker: Ismael
      english: I'll do anything but dishes. I can't stand touching wet food.
      korean: 설거지만 아니면 뭐든 할게. 젖은 음식물 만지는 건 못 참겠어.
      notes:
        - phrase: anything but
          meaning: ~만 빼고 뭐든
          explanation: 여기서 but은 '그러나'가 아니라 except의 뜻이에요.
    - id: s-4023-11
      speaker: Cal
      english: I actually find it relaxing, so I'll be in charge of the kitchen.
      korean: 난 설거지하면 오히려 마음이 편해지니까 부엌을 맡을게.
      notes:
        - phrase: in charge of
          meaning: ~을 맡은
          explanation: 회사 업무뿐 아니라 집안일 담당을 말할 때도 써요.
    - id: s-4023-12
      speaker: Ismael
      english: Then I'll take the floors and stay on trash.
      korean: 그럼 난 바닥을 맡고 쓰레기도 계속 할게.
    - id: s-4023-13
      speaker: Bryn
      english: That leaves me with the bathroom, which is fine.
      korean: 그럼 나한텐 욕실이 남네. 괜찮아.
    - id: s-4023-14
      speaker: Cal
      english: What happens if somebody doesn't do their share?
      korean: 누가 자기 몫을 안 하면 어떻게 해?
      notes:
        - phrase: do their share
          meaning: 자기 몫을 하다
          explanation: 성별을 모르는 somebody는 말할 때 보통 their로 받아요.
    - id: s-4023-15
      speaker: Bryn
      english: If it's not done by Sunday night, that person buys dinner.
      korean: 일요일 밤까지 안 해 놓으면 그 사람이 저녁을 사는 거야.
    - id: s-4023-16
      speaker: Ismael
      english: Agreed. I'll write it down and stick it on the fridge.
      korean: 찬성. 내가 적어서 냉장고에 붙여 둘게.

- id: d-4024
  level: B1
  topic: Home
  title: Cold air under the door
  voices: { Emmett: male, Soo: female }
  sentences:
    - id: s-4024-00
      speaker: Emmett
      english: No matter how high we set the heat, my feet are freezing.
      korean: 난방을 아무리 올려도 발이 시려.
    - id: s-4024-01
      speaker: Soo
      english: There's a draft coming in under the front door.
      korean: 현관문 밑으로 외풍이 들어와.
      notes:
        - phrase: a draft
          meaning: 외풍
          explanation: 틈으로 새어 드는 찬 바람이에요. 외풍이 심한 집은 a drafty house예요.
    - id: s-4024-02
      speaker: Emmett
      english: I'll roll up a towel for now and buy something better tomorrow.
      korean: 일단 수건을 말아서 막아 두고 내일 더 나은 걸 사 올게.

- id: d-4025
  level: B1
  topic: Home
  title: Hanging a heavy TV
  voices: { Rochelle: female, Ned: male }
  sentences:
    - id: s-4025-00
      speaker: Rochelle
      english: Hold on, you're not going to drill right there, are you?
      korean: 잠깐, 설마 바로 거기를 뚫으려는 건 아니지?
    - id: s-4025-01
      speaker: Ned
      english: Why not? It's exactly in the middle of the wall.
      korean: 왜? 벽 딱 한가운데잖아.
    - id: s-4025-02
      speaker: Rochelle
      english: Knock on it. It's hollow, so it won't hold the weight.
      korean: 두드려 봐. 속이 비어서 무게를 못 버텨.
      notes:
        - phrase: hold the weight
          meaning: 무게를 버티다
          explanation: hold에는 '잡다' 말고 선반이나 벽이 '지탱하다'라는 뜻도 있어요.
    - id: s-4025-03
      speaker: Ned
      english: The TV only weighs about forty pounds.
      korean: 텔레비전은 40파운드 정도밖에 안 되는데.
    - id: s-4025-04
      speaker: Rochelle
      english: That's enough to rip the screws right out.
      korean: 그 정도면 나사가 그대로 뜯겨 나와.
    - id: s-4025-05
      speaker: Rochelle
      english: We need to find a stud, and I've got a tool for that.
      korean: 벽 속 기둥을 찾아야 하는데, 나한테 그 도구가 있어.
      notes:
        - phrase: a stud
          meaning: 벽 속 기둥
          explanation: 미국 집의 벽은 대개 석고 보드라서 무거운 것은 이 기둥에 고정해요.
    - id: s-4025-06
      speaker: Ned
      english: How did you get to be so handy?
      korean: 넌 어쩌다 그렇게 집수리를 잘하게 됐어?
      notes:
        - phrase: handy
          meaning: 손재주가 좋은
          explanation: 사람에게 쓰면 이것저것 잘 고친다는 뜻, 물건에 쓰면 편리하다는 뜻이에요.
    - id: s-4025-07
      speaker: Rochelle
      english: I spent three summers helping my aunt fix up old houses.
      korean: 3년 동안 여름마다 이모가 낡은 집 고치는 걸 도왔거든.
    - id: s-4025-08
      speaker: Ned
      english: Then you mark the spots, and I'll hold the ladder.
      korean: 그럼 네가 자리를 표시해. 난 사다리를 잡을게.

- id: d-4026
  level: B1
  topic: Home
  title: Planning a housewarming
  voices: { Junho: male, Tessa: female }
  sentences:
    - id: s-4026-00
      speaker: Junho
      english: Now that we've settled in, we should have a housewarming party.
      korean: 이제 자리도 잡았으니까 집들이를 해야지.
      notes:
        - phrase: settled in
          meaning: (새집에) 자리를 잡았다
          explanation: 짐을 풀고 새 환경에 익숙해졌다는 뜻이에요. 새 직장에도 써요.
    - id: s-4026-01
      speaker: Tessa
      english: We only own four chairs, so who were you thinking of inviting?
      korean: 의자가 네 개뿐인데 누구를 부를 생각이야?
    - id: s-4026-02
      speaker: Junho
      english: My team, your cousins, and maybe a few of the neighbors.
      korean: 우리 팀 사람들, 자기 사촌들, 그리고 이웃 몇 명 정도.
    - id: s-4026-03
      speaker: Tessa
      english: That's twenty people, and I'm not cooking for twenty.
      korean: 그럼 스무 명인데, 난 20인분 요리는 안 해.
    - id: s-4026-04
      speaker: Junho
      english: We could make it a potluck and just provide the drinks.
      korean: 각자 음식을 가져오게 하고 우리는 음료만 준비해도 돼.
      notes:
        - phrase: a potluck
          meaning: 각자 음식을 가져오는 모임
          explanation: 손님이 한 가지씩 들고 와서 나눠 먹는 방식으로 미국에서 아주 흔해요.
    - id: s-4026-05
      speaker: Tessa
      english: That I can handle. What about the boxes we haven't unpacked?
      korean: 그 정도는 할 수 있지. 아직 안 푼 상자들은 어쩌고?
    - id: s-4026-06
      speaker: Junho
      english: Having a deadline will force us to deal with them.
      korean: 기한이 생기면 어쩔 수 없이 정리하게 될 거야.
      notes:
        - phrase: deal with
          meaning: 처리하다
          explanation: 귀찮아서 미뤄 둔 일이나 문제를 상대한다는 느낌이에요.
    - id: s-4026-07
      speaker: Tessa
      english: All right, let's aim for the last Saturday of the month.
      korean: 좋아, 이달 마지막 토요일로 잡아 보자.

- id: d-4027
  level: B1
  topic: Home
  title: Leaves in the gutters
  voices: { Dad: male, Kristin: female }
  sentences:
    - id: s-4027-00
      speaker: Dad
      english: I'm going up on the roof to clean out the gutters before it rains.
      korean: 비 오기 전에 지붕에 올라가서 물받이 좀 치워야겠다.
      notes:
        - phrase: gutters
          meaning: 지붕 물받이
          explanation: 낙엽으로 잘 막혀서 미국 주택에서는 가을마다 치우는 곳이에요.
    - id: s-4027-01
      speaker: Kristin
      english: Not with that knee, Dad. I've already hired someone.
      korean: 그 무릎으로는 안 돼요, 아빠. 벌써 사람을 불렀어요.
    - id: s-4027-02
      speaker: Dad
      english: Why pay for something I've done myself for thirty years?
      korean: 30년 동안 내가 해 온 일에 왜 돈을 쓰니?
    - id: s-4027-03
      speaker: Kristin
      english: Because I'd worry the whole time, and he's coming at two.
      korean: 제가 내내 걱정할 테니까요. 두 시에 오신대요.

- id: d-4028
  level: B1
  topic: Home
  title: First night living alone
  voices: { Mom: female, Wyatt: male }
  sentences:
    - id: s-4028-00
      speaker: Mom
      english: So how does it feel to have a place of your own?
      korean: 그래, 너만의 집이 생기니까 기분이 어떠니?
      notes:
        - phrase: a place of your own
          meaning: 자기만의 집
          explanation: 집을 샀다는 뜻만이 아니라 독립해서 혼자 사는 것도 가리켜요.
    - id: s-4028-01
      speaker: Wyatt
      english: It's great, but I didn't expect it to be this quiet.
      korean: 좋은데, 이렇게 조용할 줄은 몰랐어요.
    - id: s-4028-02
      speaker: Wyatt
      english: And I never realized how many things a home doesn't come with.
      korean: 그리고 집에 원래 안 딸려 오는 게 이렇게 많은지도 몰랐고요.
    - id: s-4028-03
      speaker: Mom
      english: Let me guess. You don't have a shower curtain.
      korean: 맞혀 볼까. 샤워 커튼이 없구나.
      notes:
        - phrase: Let me guess
          meaning: 내가 맞혀 볼게
          explanation: 상대가 할 말이 뻔히 짐작될 때 먼저 꺼내는 말이에요.
    - id: s-4028-04
      speaker: Wyatt
      english: Or a can opener, which I found out after buying six cans of soup.
      korean: 깡통 따개도요. 수프 통조림을 여섯 개 사고 나서야 알았어요.
    - id: s-4028-05
      speaker: Mom
      english: Do you want me to drive over with a few things?
      korean: 엄마가 몇 가지 챙겨서 차로 갈까?
    - id: s-4028-06
      speaker: Wyatt
      english: No, I want to figure it out by myself.
      korean: 아니요, 저 혼자 해결해 보고 싶어요.
    - id: s-4028-07
      speaker: Wyatt
      english: I guess I took a lot for granted at home.
      korean: 집에서는 많은 걸 당연하게 여겼나 봐요.
      notes:
        - phrase: for granted
          meaning: 당연한 것으로
          explanation: take와 함께 써서 늘 있어서 고마운 줄 몰랐다는 뜻이 돼요.
    - id: s-4028-08
      speaker: Mom
      english: Everybody does. Lock your door, and come for dinner on Sunday.
      korean: 다들 그래. 문 잘 잠그고, 일요일에 저녁 먹으러 오렴.

- id: d-4029
  level: B1
  topic: Home
  title: A slow shower drain
  voices: { Fern: female, Lyle: male }
  sentences:
    - id: s-4029-00
      speaker: Fern
      english: The shower's draining so slowly that I'm standing in water.
      korean: 샤워실 물이 너무 안 빠져서 발이 물에 잠겨.
      notes:
        - phrase: draining
          meaning: 물이 빠지는
          explanation: drain은 명사로 '배수구'예요. 동사로는 욕조나 싱크대를 주어로 쓸 수 있어요.
    - id: s-4029-01
      speaker: Lyle
      english: Should I pour some of that strong cleaner down it?
      korean: 그 독한 세정제를 좀 부을까?
    - id: s-4029-02
      speaker: Fern
      english: I'd rather not, because it's hard on these old pipes.
      korean: 낡은 배관에 무리가 가니까 안 그러는 게 좋겠어.
      notes:
        - phrase: hard on
          meaning: ~에 무리를 주는
          explanation: 물건이나 몸을 상하게 한다는 뜻이에요. 사람에게 쓰면 엄하다는 뜻이 돼요.
    - id: s-4029-03
      speaker: Lyle
      english: It's probably just hair, so I'll try pulling it out first.
      korean: 아마 머리카락일 테니까 먼저 빼내 볼게.

- id: d-4030
  level: B1
  topic: Home
  title: A sofa stuck on the stairs
  voices: { Mover: male, Daphne: female }
  sentences:
    - id: s-4030-00
      speaker: Mover
      english: We've tried every angle, and it won't go around this corner.
      korean: 각도를 다 바꿔 봤는데 이 모퉁이를 못 돌아요.
      notes:
        - phrase: won't go
          meaning: 아무리 해도 안 들어간다
          explanation: 물건에 won't를 쓰면 미래가 아니라 말을 안 듣는다는 뜻이에요.
    - id: s-4030-01
      speaker: Daphne
      english: But I measured the living room twice before I ordered it.
      korean: 주문하기 전에 거실을 두 번이나 쟀는데요.
    - id: s-4030-02
      speaker: Mover
      english: A lot of people forget to measure the stairs.
      korean: 계단 재는 걸 잊는 분이 많아요.
    - id: s-4030-03
      speaker: Daphne
      english: Would it make a difference if we took the legs off?
      korean: 다리를 떼면 좀 달라질까요?
      notes:
        - phrase: make a difference
          meaning: 차이를 만들다
          explanation: 어떤 방법이 실제로 효과가 있을지 물을 때 써요.
    - id: s-4030-04
      speaker: Mover
      english: We already have, and we're still three inches short.
      korean: 이미 뗐는데도 3인치가 모자라요.
      notes:
        - phrase: three inches short
          meaning: 3인치 모자란
          explanation: 수량 뒤에 short를 붙여요. 돈이나 사람이 모자랄 때도 같아요.
    - id: s-4030-05
      speaker: Daphne
      english: So what are my options at this point?
      korean: 그럼 이제 어떤 방법이 있나요?
    - id: s-4030-06
      speaker: Mover
      english: The same sofa comes in two pieces, so you could exchange it.
      korean: 같은 소파가 분리형으로도 나오니까 교환하실 수 있어요.
    - id: s-4030-07
      speaker: Daphne
      english: Take it back, then, and I'll call the store right now.
      korean: 그럼 도로 가져가세요. 매장에는 지금 바로 전화할게요.

- id: d-4031
  level: B1
  topic: Home
  title: Changing the locks
  voices: { Locksmith: female, Barry: male }
  sentences:
    - id: s-4031-00
      speaker: Barry
      english: We just bought the house, and who knows how many keys are out there.
      korean: 집을 막 샀는데 열쇠가 몇 개나 돌아다니는지 알 수가 없어서요.
      notes:
        - phrase: who knows
          meaning: 누가 알겠어요
          explanation: 질문이 아니라 아무도 모른다는 뜻으로 하는 말이에요.
    - id: s-4031-01
      speaker: Locksmith
      english: These locks are in good shape, so there's no need to replace them.
      korean: 자물쇠 상태가 좋아서 교체하실 필요는 없어요.
      notes:
        - phrase: in good shape
          meaning: 상태가 좋은
          explanation: 모양이 아니라 상태를 말해요. 사람에게 쓰면 몸이 건강하다는 뜻이에요.
    - id: s-4031-02
      speaker: Locksmith
      english: I can adjust them so that the old keys won't work anymore.
      korean: 예전 열쇠로는 안 열리게 조정해 드릴 수 있어요.
    - id: s-4031-03
      speaker: Barry
      english: Let's do that, and make one key fit all three doors.
      korean: 그렇게 해 주세요. 열쇠 하나로 문 세 개가 다 열리게도 해 주시고요.

- id: d-4032
  level: B1
  topic: Home
  title: Bites from a free armchair
  voices: { Shelby: female, Inspector: male }
  sentences:
    - id: s-4032-00
      speaker: Shelby
      english: I keep waking up with bites, and they're always in a row.
      korean: 자고 나면 자꾸 물려 있는데 꼭 한 줄로 나 있어요.
      notes:
        - phrase: in a row
          meaning: 한 줄로
          explanation: 시간에 쓰면 three days in a row처럼 '연달아'라는 뜻이 돼요.
    - id: s-4032-01
      speaker: Inspector
      english: Have you traveled or brought home any used furniture lately?
      korean: 최근에 여행을 다녀오셨거나 중고 가구를 들이셨나요?
    - id: s-4032-02
      speaker: Shelby
      english: Just this armchair, which someone had left on the curb.
      korean: 누가 길가에 내놓은 이 안락의자뿐이에요.
      notes:
        - phrase: on the curb
          meaning: 길가에
          explanation: curb는 인도와 차도의 경계석이에요. 미국에서는 버릴 물건을 여기에 내놓아요.
    - id: s-4032-03
      speaker: Inspector
      english: Well, I can see why. These are bedbugs.
      korean: 왜 내놓았는지 알겠네요. 이건 빈대예요.
    - id: s-4032-04
      speaker: Shelby
      english: That's disgusting. Do I have to throw out my mattress?
      korean: 끔찍해요. 매트리스를 버려야 하나요?
    - id: s-4032-05
      speaker: Inspector
      english: Probably not, since you caught it before they spread very far.
      korean: 많이 퍼지기 전에 발견하셔서 아마 안 버려도 될 거예요.
    - id: s-4032-06
      speaker: Inspector
      english: Run all your sheets and clothes through the dryer on high.
      korean: 시트와 옷을 전부 건조기에 고온으로 돌리세요.
      notes:
        - phrase: on high
          meaning: 가장 센 단계로
          explanation: 건조기, 선풍기, 가스 불의 세기를 말해요. 약하게는 on low예요.
    - id: s-4032-07
      speaker: Shelby
      english: I'll start now. How soon can you treat the apartment?
      korean: 지금 시작할게요. 방역은 언제쯤 해 주실 수 있어요?
    - id: s-4032-08
      speaker: Inspector
      english: Thursday morning, and I'll take the chair with me today.
      korean: 목요일 오전이요. 의자는 오늘 제가 가져가겠습니다.

- id: d-4033
  level: B1
  topic: Home
  title: An office in the kitchen
  voices: { Leland: male, Noemi: female }
  sentences:
    - id: s-4033-00
      speaker: Leland
      english: Could you hold off on the blender until my meeting's over?
      korean: 내 회의 끝날 때까지 믹서 돌리는 것 좀 기다려 줄래?
      notes:
        - phrase: blender
          meaning: 믹서
          explanation: 주스를 가는 '믹서'는 blender예요. mixer는 주로 반죽기를 뜻해요.
    - id: s-4033-01
      speaker: Noemi
      english: I've been waiting since nine. This isn't working out, Leland.
      korean: 아홉 시부터 기다렸어. 이대로는 안 되겠어, 릴런드.
      notes:
        - phrase: isn't working out
          meaning: 잘 안되고 있다
          explanation: 한동안 해 본 방식이 맞지 않는다고 말할 때 써요.
    - id: s-4033-02
      speaker: Leland
      english: I know, but this is the only table we have.
      korean: 알아, 그런데 탁자가 이것밖에 없잖아.
    - id: s-4033-03
      speaker: Noemi
      english: We could turn the big closet into a little office.
      korean: 큰 벽장을 작은 사무실로 바꿀 수도 있어.
    - id: s-4033-04
      speaker: Leland
      english: Wouldn't it get stuffy in there without a window?
      korean: 창문도 없는데 답답하지 않을까?
      notes:
        - phrase: stuffy
          meaning: (공기가) 답답한
          explanation: 환기가 안 되는 공간에 써요. 마음이 답답한 것은 frustrated예요.
    - id: s-4033-05
      speaker: Noemi
      english: Not if we take the doors off and add a fan.
      korean: 문을 떼고 선풍기를 놓으면 안 그럴 거야.
    - id: s-4033-06
      speaker: Leland
      english: It would be nice not to see my laptop during dinner.
      korean: 저녁 먹을 때 노트북이 안 보이면 좋긴 하겠다.
    - id: s-4033-07
      speaker: Noemi
      english: Then let's empty it out tonight and see if a desk fits.
      korean: 그럼 오늘 밤에 비워 보고 책상이 들어가는지 보자.
